import { expect, test } from './support/fixtures';
import { ANGLED_PHOTO_PATH } from './support/housePhotos';
import { formatClientName, importManyClients } from './support/manyClients';
import { settings } from './support/settings.cjs';

test('a list of 5,000 clients mounts fewer than 50 rows', async ({ api, openApp, page }) => {
  await importManyClients(api, 5000);
  await openApp(api);
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByText(formatClientName(0)).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText(/^Homeowner 002\d\d$/).first()).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });

  expect(await page.getByText(/^Homeowner \d+$/).count()).toBeLessThan(50);
});

test('the client list loads thumbnails only', async ({ api, openApp, page }) => {
  const client = await api.post('/clients', { name: 'Sample Homeowner' });
  const { key } = await api.uploadPhoto(ANGLED_PHOTO_PATH);
  await api.post('/properties', { clientId: client.id, address: '12 Elm St', photoKeys: [key] });
  const requestedSizes = new Set();
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (url.pathname.startsWith('/media/')) requestedSizes.add(url.searchParams.get('size'));
  });

  await openApp(api);
  await page.getByRole('tab', { name: 'Clients' }).click();

  await expect.poll(() => [...requestedSizes]).toEqual(['thumbnail']);
});

test('a client seen before opens from the cache', async ({ api, openApp, page }) => {
  await api.post('/clients', { name: 'Sample Homeowner' });
  const clientRow = page.getByRole('button', { name: 'Sample Homeowner' });
  const clientHeading = page.getByRole('heading', { name: 'Sample Homeowner' });
  await page.clock.install();
  await openApp(api);
  await page.getByRole('tab', { name: 'Clients' }).click();
  await clientRow.click();
  await clientHeading.waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await clientHeading.waitFor({ state: 'detached' });
  await page.clock.fastForward('10:00');
  // No request is answered from here on.
  await page.route(`${settings.apiUrl}/**`, () => undefined);

  await clientRow.click();

  await expect(clientHeading).toBeVisible();
});
