import { readFile } from 'node:fs/promises';
import { openMoreRow } from './support/controls';
import { expect, test } from './support/fixtures';

test('an admin prepares and saves the full export', async ({ api, openApp, page }) => {
  const { key } = await api.uploadPhoto('server/dev/houses/demo_house_2.jpg');
  await openApp(api);
  await openMoreRow(page, 'Export');

  await page.getByRole('button', { name: 'Prepare export' }).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save or share' }).click();

  const content = await readFile(await (await downloadPromise).path());
  expect(content.includes(`media/${key}.jpg`)).toBe(true);
});
