import { openMoreRow } from './support/controls';
import { expect, test as base } from './support/fixtures';
import { FRONT_PHOTO_PATH } from './support/housePhotos';
import { TraceCanvasDriver } from './support/TraceCanvasDriver';

const test = base.extend({
  /** Opens QuickMeasure on a new property's photo, with an edge of 400 pixels set to 20 ft. */
  canvas: async ({ api, openApp, page }, use) => {
    const client = await api.post('/clients', { name: 'Dana Whitfield' });
    const photo = await api.uploadPhoto(FRONT_PHOTO_PATH);
    await api.post('/properties', {
      clientId: client.id,
      address: '12 Alder Court',
      photoKeys: [photo.key],
    });

    await openApp(api);
    await openMoreRow(page, 'QuickMeasure');
    await page.getByRole('button', { name: client.name }).click();
    await page.getByRole('button', { name: 'Photo 1' }).click();

    const canvas = new TraceCanvasDriver(page, photo);
    await canvas.tapPoints([800, 800], [1200, 800]);
    await page.getByRole('button', { name: 'Type a length' }).click();
    await page.getByRole('textbox', { name: 'Length' }).fill('20');
    await page.getByRole('button', { name: 'Apply' }).click();
    await use(canvas);
  },
});

function getTotal(page, text) {
  return page.getByRole('heading', { name: text, exact: true });
}

test('acceptance check 4: a line twice as long as a 20 ft edge adds 40 ft to an estimate', async ({
  canvas,
  page,
}) => {
  await canvas.tapPoints([400, 400], [1200, 400]);
  await expect(getTotal(page, '40 ft')).toBeVisible();

  await page.getByRole('button', { name: 'Use in estimate' }).click();

  await expect(page.getByRole('button', { name: /^Roofline lights.* 40 ft × / })).toBeVisible();
});

test('dragging a point changes the footage, and undo restores it', async ({ canvas, page }) => {
  await canvas.tapPoints([400, 400], [1200, 400]);

  await canvas.dragPoint([1200, 400], [1400, 400]);
  await expect(getTotal(page, '50 ft')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getTotal(page, '40 ft')).toBeVisible();
});

test('the server stores the footage that the screen shows', async ({ api, canvas, page }) => {
  await canvas.tapPoints([400, 600], [800, 300], [1200, 600]);
  await expect(getTotal(page, '50 ft')).toBeVisible();

  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('Measurement saved')).toBeVisible();
  expect((await api.get('/measurements')).items).toMatchObject([{ totalFeet: 50 }]);
});
