import { installAppBundle } from '../support/offline';
import { settings } from '../support/settings.cjs';

const SERVER_ERROR = {
  status: 500,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { code: 'internal_error', message: 'Something went wrong. Try again.', fields: {} },
};

/** Handles the app's API calls, but not the portal's own files, which share their origin. */
function interceptApi(page, handleRoute) {
  return page.route(`${settings.apiUrl}/**`, (route) =>
    route.request().resourceType() === 'xhr' ? handleRoute(route) : route.fallback(),
  );
}

export async function disconnect(page) {
  // A phone has its fonts installed, whereas a browser downloads each on first use.
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
  await page.context().setOffline(true);
}

/** `beforeLoad` and `afterLoad` run around the loading of the app, before the screen opens. */
export const STATES = {
  filled: { hasResponses: true },
  empty: { hasResponses: true, usesEmptyCompany: true },
  // The requests are never answered.
  loading: { beforeLoad: (page) => interceptApi(page, () => undefined) },
  error: { beforeLoad: (page) => interceptApi(page, (route) => route.fulfill(SERVER_ERROR)) },
  offline: {
    beforeLoad: async (page) => {
      await installAppBundle(page);
      await interceptApi(page, (route) => route.abort('internetdisconnected'));
    },
    afterLoad: disconnect,
  },
};
