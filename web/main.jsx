import { createBrowserAdapters } from '../src/adapters/browser';
import { PortalApp } from '../src/app/PortalApp';
import { renderRoot } from './renderRoot';

renderRoot(<PortalApp adapters={createBrowserAdapters({ baseUrl: window.location.origin })} />);
