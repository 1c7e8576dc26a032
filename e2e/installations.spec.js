import { createCrewJob } from './support/crewJob';
import { expect, test as base } from './support/fixtures';
import { ANGLED_PHOTO_PATH } from './support/housePhotos';
import { createStockedItem } from './support/inventory';
import { installAppBundle, reloadOffline } from './support/offline';

// One foot per pixel.
const TRACE = {
  references: [
    {
      points: [
        [0, 0],
        [20, 0],
      ],
      feet: 20,
    },
  ],
  lines: [
    {
      name: 'Front eave',
      points: [
        [0, 50],
        [250, 50],
      ],
    },
  ],
};

function hasSavedResponses() {
  const text = localStorage.getItem('saved-responses') ?? '';
  return ['Schedule', 'Installations', 'Stock'].every((name) => text.includes(`getCrew${name}`));
}

const test = base.extend({
  /** Today's measured install, open in a crew member's app after a start without a connection. */
  job: async ({ api, signInAs, openApp, page }, use) => {
    const crewApi = await signInAs('crew');
    const job = await createCrewJob(api, crewApi);
    const { key: photoKey } = await api.uploadPhoto(ANGLED_PHOTO_PATH);
    await api.post('/measurements', { propertyId: job.propertyId, photoKey, ...TRACE });
    await createStockedItem(api, 10);
    await installAppBundle(page);
    await openApp(crewApi);
    await page.waitForFunction(hasSavedResponses);
    await reloadOffline(page);
    await page.getByRole('button', { name: job.client.name }).first().click();
    await use(job);
  },
});

test('a crew member reads and edits the installation record offline', async ({
  api,
  job,
  context,
  page,
}) => {
  await page.getByRole('button', { name: 'Installation record' }).click();
  await expect(page.getByText('Cut 275 ft')).toBeVisible();

  await page.getByRole('button', { name: 'Edit site details' }).click();
  await page.getByRole('textbox', { name: 'Gate code' }).fill('4821');
  await page.getByRole('button', { name: 'Save details' }).click();
  await expect(page.getByRole('button', { name: /Edit site details.*Pending/ })).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(() => api.get(`/properties/${job.propertyId}/installation`))
    .toMatchObject({ details: { gateCode: '4821' } });
});

test('materials logged offline beyond the stock go to review', async ({
  api,
  job,
  context,
  page,
}) => {
  await page.getByRole('button', { name: 'Log materials' }).click();
  await page.getByRole('button', { name: /^Item/ }).click();
  await page.getByRole('radio', { name: 'C9 bulbs' }).click();
  await page.getByRole('textbox', { name: 'Quantity used' }).fill('12');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('12 from Truck 1')).toBeVisible();

  await context.setOffline(false);

  await expect
    .poll(() => api.get('/inventory/movements?needsReview=true'))
    .toMatchObject({ items: [{ job: { id: job.id }, shortfallQty: 12 }] });
});
