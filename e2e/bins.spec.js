import { openMoreRow } from './support/controls';
import { createCrewJob } from './support/crewJob';
import { expect, test } from './support/fixtures';
import { installAppBundle, reloadOffline } from './support/offline';
import { settings } from './support/settings.cjs';

test("the office adds a bin from its label's link and finds it in the list", async ({
  api,
  openApp,
  page,
}) => {
  const { id: clientId } = await api.post('/clients', { name: 'Dana Whitfield' });
  const property = await api.post('/properties', { clientId, address: '12 Elm St' });
  await openApp(api);
  await page.goto(`${settings.previewUrl}/b/${property.id}`);

  await page.getByRole('button', { name: 'Add a bin' }).click();
  await page.getByRole('textbox', { name: 'Shelf' }).fill('A3');
  await page.getByRole('button', { name: 'Save bin' }).click();
  await expect(page.getByRole('heading', { name: 'Bin 1' })).toBeVisible();

  await page.reload();
  await openMoreRow(page, 'Storage bins');
  await expect(page.getByRole('button', { name: /Bin 1 · Shelf A3.*Dana/ })).toBeVisible();
});

test('a crew member takes a bin out offline', async ({ api, signInAs, openApp, context, page }) => {
  const crewApi = await signInAs('crew');
  const job = await createCrewJob(api, crewApi);
  const bin = await api.post('/storage-bins', { propertyId: job.propertyId, number: 'B-12' });
  await installAppBundle(page);
  await openApp(crewApi);
  await page.waitForFunction(() => {
    const text = localStorage.getItem('saved-responses') ?? '';
    return text.includes('getCrewSchedule') && text.includes('B-12');
  });
  await reloadOffline(page);

  await page.getByRole('button', { name: job.client.name }).first().click();
  await page.getByRole('button', { name: 'Take out Bin B-12' }).click();
  await expect(page.getByRole('button', { name: /Bin B-12.*Out.*Pending/ })).toBeVisible();
  await context.setOffline(false);

  await expect.poll(() => api.get(`/storage-bins/${bin.id}`)).toMatchObject({ status: 'out' });
});
