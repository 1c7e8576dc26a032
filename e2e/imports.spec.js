import { chooseFile } from './support/controls';
import { expect, test } from './support/fixtures';
import { createCsvFile } from './support/imports';

test('imports a Jobber export from the empty client list', async ({ api, openApp, page }) => {
  await openApp(api);
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByRole('button', { name: 'Import a client list' }).click();
  await chooseFile(page, 'Choose file', 'test-data/imports/jobber.csv');
  await page.getByRole('button', { name: 'Import 2 clients' }).click();
  await page.getByRole('button', { name: 'View clients' }).click();

  await expect(page.getByRole('button', { name: 'Sample Homeowner' })).toBeVisible();
});

test('imports a file whose name column the user matches', async ({ api, openApp, page }) => {
  await openApp(api);
  await page.getByRole('button', { name: 'Import or add your clients' }).click();
  await chooseFile(page, 'Choose file', createCsvFile('Who,Email', 'Ann Lee,ann@example.com'));
  await page.getByRole('button', { name: 'Match columns' }).click();
  await page.getByRole('button', { name: "Who, Don't import" }).click();
  await page.getByRole('radio', { name: 'Full name' }).click();
  await page.getByRole('button', { name: 'Update preview' }).click();
  await page.getByRole('button', { name: 'Import 1 client' }).click();

  await expect(page.getByText('1 client added')).toBeVisible();
  expect((await api.get('/clients')).items).toMatchObject([{ name: 'Ann Lee' }]);
});

test('pins one property after another', async ({ api, openApp, page }) => {
  await api.post('/clients', { name: 'Ann Lee', address: '12 Elm St' });
  await api.post('/clients', { name: 'Bo Diaz', address: '9 Oak Ave' });
  await openApp(api);
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByRole('button', { name: 'Needs a map pin' }).click();
  await page.getByRole('button', { name: 'Start placing pins' }).click();

  await page.getByRole('textbox', { name: 'Coordinates or map link' }).fill('33.0552, -96.7361');
  await page.getByRole('button', { name: 'Save and next' }).click();
  await expect(page.getByRole('button', { name: 'Save pin' })).toBeVisible();
  await page.getByRole('img', { name: 'Map' }).click();
  await page.getByRole('button', { name: 'Save pin' }).click();

  await expect(page.getByText('Every property is on the map')).toBeVisible();
  // The second map opens at the first pin, so a tap on its center is next to that pin.
  expect((await api.get('/properties')).items[1].lat).toBeCloseTo(33.0552, 3);
});
