import { settings } from './settings.cjs';

/**
 * Serves the app's own files past the browser's network switch, as a phone reads its installed
 * bundle. Requests to the API, including pictures, still fail while the context is offline.
 */
export async function installAppBundle(page) {
  // A fulfilled page has no IP address, so Chromium asks before it may call the local API.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`${settings.previewUrl}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
}

export async function reloadOffline(page) {
  await page.context().setOffline(true);
  await page.reload();
}
