import { readFile } from 'node:fs/promises';
import { createClient, ROOFLINE_ITEM } from './support/billing';
import { openMoreRow, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('the revenue report nets a refund, exports its table and opens its records', async ({
  api,
  openApp,
  page,
}) => {
  const { id: clientId } = await createClient(api);
  const invoice = await api.post('/invoices', { clientId, items: [ROOFLINE_ITEM], taxRate: 7 });
  const paymentsPath = `/invoices/${invoice.id}/payments`;
  await api.post(paymentsPath, { amount: 10000, method: 'cash' });
  const check = await api.post(paymentsPath, { amount: 20000, method: 'check', checkNo: '1042' });
  await api.post(`/payments/${check.id}/refund`, { amount: 5000, reason: 'Wreath left off' });
  await openApp(api);
  await openMoreRow(page, 'Reports');
  await page.getByRole('button', { name: /^Revenue/ }).click();
  await page.getByRole('button', { name: /^Dates/ }).click();
  await page.getByRole('radio', { name: 'All time' }).click();
  await expect(page.getByRole('button', { name: /^\$250\.00, Collected/ })).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export'),
  ]);
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toContain('Total,0.00,100.00,150.00,250.00,-50.00');

  await pressButton(page, 'Check, $150.00');
  await expect(page.getByRole('button', { name: /Dana Whitfield/ })).toHaveText([
    /Check refund.*-\$50\.00/,
    /Check #1042.*\$200\.00/,
  ]);
  await page.getByRole('button', { name: /Check #1042/ }).click();
  await expect(page.getByRole('heading', { name: 'Invoice #1' })).toBeVisible();
});
