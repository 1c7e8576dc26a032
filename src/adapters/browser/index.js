import { createServerAdapter } from '../createServerAdapter';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';
import { pdf } from './pdf';
import { photos } from './photos';
import { share } from './share';

// The page opens in this tab, because browsers block a new one that follows a request.
const browser = { openPage: async (url) => location.assign(url) };

// A browser has no keychain; localStorage is at least private to the origin.
const secureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

// Browsers expose a vibration motor at most, which is too coarse for control feedback.
const haptics = { trigger: () => undefined };

const splash = { hide: () => document.getElementById('splash')?.remove() };

/** Returns the adapters that the client portal uses. */
export function createBrowserAdapters({ baseUrl }) {
  return {
    server: createServerAdapter(baseUrl),
    secureStorage,
    photos,
    browser,
    pdf,
    share,
    haptics,
    splash,
    VideoPlayer: BrowserVideoPlayer,
  };
}
