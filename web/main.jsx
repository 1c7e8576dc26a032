import { createBrowserAdapters } from '../src/adapters/browser';
import { PortalApp } from '../src/app/PortalApp';
import { renderRoot } from './renderRoot';

// React.lazy caches a rejected import, so only a reload recovers from a chunk that failed offline.
window.addEventListener('vite:preloadError', ({ payload: error }) => {
  if (navigator.onLine) return;
  // ErrorBoundary shows its offline state for this code.
  error.code = 'offline';
  window.addEventListener('online', () => window.location.reload());
});

renderRoot(<PortalApp adapters={createBrowserAdapters({ baseUrl: window.location.origin })} />);
