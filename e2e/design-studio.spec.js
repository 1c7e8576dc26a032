import { getButton, openMoreRow } from './support/controls';
import { expect, test as base } from './support/fixtures';
import { FRONT_PHOTO_PATH } from './support/housePhotos';
import { TraceCanvasDriver } from './support/TraceCanvasDriver';

const CLIENT_NAME = 'Dana Whitfield';
const GARAGE_DOOR = [
  [884, 757],
  [1301, 757],
];
const MAX_TAP_COUNT = 15;
const RENDER_TIMEOUT = { timeout: 45_000 };

const test = base.extend({
  /** The stored photo of a new client's property. */
  photo: async ({ api }, use) => {
    const client = await api.post('/clients', { name: CLIENT_NAME, email: 'dana@e2e.example' });
    const photo = await api.uploadPhoto(FRONT_PHOTO_PATH);
    await api.post('/properties', {
      clientId: client.id,
      address: '12 Alder Court',
      photoKeys: [photo.key],
    });
    await use(photo);
  },
});

async function generateMockup(page) {
  await openMoreRow(page, 'Design Studio');
  await page.getByRole('button', { name: CLIENT_NAME }).click();
  await getButton(page, 'Photo 1').click();
  await getButton(page, 'Generate').click();
  await expect(page.getByRole('img', { name: 'Mockup: Warm white C9' })).toBeVisible(
    RENDER_TIMEOUT,
  );
}

test('a saved photo becomes a sent proposal with mockup and footage in at most 15 taps', async ({
  api,
  openApp,
  page,
  photo,
}) => {
  await openApp(api);
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });

  await generateMockup(page);
  await getButton(page, 'Use in estimate').click();
  await getButton(page, 'Lines look right').click();
  await new TraceCanvasDriver(page, photo).tapPoints(...GARAGE_DOOR);
  await page.getByRole('button', { name: /^Double garage.*16 ft$/ }).click();
  await getButton(page, 'Use in estimate').click();
  await getButton(page, 'Send proposal').click(RENDER_TIMEOUT);

  await expect.poll(async () => (await api.get('/estimates')).items[0]?.status).toBe('sent');
  const estimate = await api.get(`/estimates/${(await api.get('/estimates')).items[0].id}`);
  expect(estimate.items).toMatchObject([{ lightType: 'c9', unit: 'ft', unitPrice: 800 }]);
  expect(estimate.items[0].qty).toBeGreaterThan(60);
  expect(estimate.property.coverPhoto.key).toBe(estimate.designs[0].mockup.key);
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('a restyled, animated design plays its keyframes and is saved to the property', async ({
  api,
  openApp,
  page,
  photo,
}) => {
  await openApp(api);
  await generateMockup(page);

  await page.getByRole('radio', { name: 'Candy cane' }).click();
  await page.getByRole('radio', { name: 'Chase' }).click();
  const lastKeyframe = page.getByTestId('keyframe').last();
  await expect
    .poll(
      () => lastKeyframe.evaluate((frame) => Number(frame.style.opacity), null, RENDER_TIMEOUT),
      {
        ...RENDER_TIMEOUT,
        intervals: [130],
      },
    )
    .toBeGreaterThan(0);
  await getButton(page, 'Save').click();

  await expect(page.getByText('Design saved')).toBeVisible();
  expect((await api.get('/designs')).items).toMatchObject([
    { photo: { key: photo.key }, colour: 'candy_cane', animation: 'chase', linesConfirmed: false },
  ]);
});
