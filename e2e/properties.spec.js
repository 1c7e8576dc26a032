import { chooseFile } from './support/controls';
import { expect, test } from './support/fixtures';
import { ANGLED_PHOTO_PATH } from './support/housePhotos';

// Its GPS tag is 41.875, -87.625.
const GPS_TAGGED_PHOTO = 'e2e/files/house_with_gps.jpg';
const ADDRESS = '12 Elm St';

test.beforeEach(async ({ api, openApp, page }) => {
  await api.post('/clients', { name: 'Dana Whitfield', address: ADDRESS });
  await openApp(api);
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByRole('button', { name: 'Dana Whitfield' }).click();
  await page.getByRole('button', { name: 'No map pin' }).click();
});

async function addPhoto(page, filePath) {
  await page.getByRole('button', { name: 'Add photo' }).click();
  await chooseFile(page, 'Choose from library', filePath);
}

async function getProperty(api) {
  return (await api.get('/properties')).items[0];
}

test("pins a property at its photo's GPS position", async ({ api, page }) => {
  await addPhoto(page, GPS_TAGGED_PHOTO);
  await page.getByRole('button', { name: 'Use location' }).click();

  await expect(page.getByRole('img', { name: 'Map' })).toBeVisible();
  expect(await getProperty(api)).toMatchObject({ lat: 41.875, lng: -87.625 });
});

test('makes the second photo the cover', async ({ api, page }) => {
  await addPhoto(page, ANGLED_PHOTO_PATH);
  await expect(page.getByRole('button', { name: 'View cover photo' })).toBeVisible();
  await addPhoto(page, ANGLED_PHOTO_PATH);
  await page.getByRole('button', { name: 'View photo 2' }).click();
  const expectedKey = (await getProperty(api)).photos[1].key;

  await page.getByRole('button', { name: 'Make cover' }).click();

  await expect.poll(async () => (await getProperty(api)).coverPhoto.key).toBe(expectedKey);
});

test('saves a pin that was pasted as a link and moved on the map', async ({ api, page }) => {
  await page.getByRole('button', { name: 'Edit property' }).click();
  await page
    .getByRole('textbox', { name: 'Coordinates or map link' })
    .fill('https://maps.apple.com/?ll=41.8781,-87.6298');
  await page.getByRole('img', { name: 'Map' }).click({ position: { x: 40, y: 30 } });
  await page.getByRole('button', { name: 'Save property' }).click();
  await expect(page.getByText('Property saved')).toBeVisible();

  const { lat, lng } = await getProperty(api);
  expect(lat).toBeGreaterThan(41.8781);
  expect(lat).toBeCloseTo(41.8781, 2);
  expect(lng).toBeLessThan(-87.6298);
  expect(lng).toBeCloseTo(-87.6298, 1);
});
