import { openMoreRow } from './support/controls';
import { expect, test } from './support/fixtures';
import { createStockedItem } from './support/inventory';

async function chooseOption(page, fieldName, optionName) {
  await page.getByRole('button', { name: new RegExp(`^${fieldName}(,|$)`) }).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function submitTransfer(page, qty) {
  await page.getByRole('button', { name: 'Transfer', exact: true }).click();
  await chooseOption(page, 'Item', 'C9 bulbs');
  await chooseOption(page, 'From', 'Warehouse');
  await chooseOption(page, 'To', 'Truck 1');
  await page.getByRole('textbox', { name: 'Quantity' }).fill(qty);
  await page.getByRole('button', { name: 'Transfer', exact: true }).click();
}

test('acceptance check 10: a transfer above the stock is blocked', async ({
  api,
  openApp,
  page,
}) => {
  const { item, warehouse } = await createStockedItem(api, 10);
  await openApp(api);
  await openMoreRow(page, 'Inventory');

  await submitTransfer(page, '12');

  await expect(page.getByText('Not enough stock. Warehouse has 10.')).toBeVisible();
  const { stock } = await api.get(`/inventory/items/${item.id}`);
  expect(stock).toMatchObject([{ locationId: warehouse.id, qty: 10 }]);
});

test('a crew member loads a truck from the Inventory tab', async ({
  api,
  signInAs,
  openApp,
  page,
}) => {
  await createStockedItem(api, 10);
  await openApp(await signInAs('crew'));
  await page.getByRole('tab', { name: 'Inventory' }).click();

  await submitTransfer(page, '4');

  await expect(page.getByText('6 at Warehouse · 4 on Truck 1')).toBeVisible();
});

test('receiving stock clears the low-stock warning', async ({ api, openApp, page }) => {
  await createStockedItem(api, 10, { lowStockQty: 25 });
  await openApp(api);
  await page.getByRole('button', { name: 'Low stock, 1' }).click();
  await page.getByRole('button', { name: 'C9 bulbs' }).click();
  await expect(page.getByText('Running low')).toBeVisible();

  await page.getByRole('button', { name: 'Receive' }).click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('500');
  await page.getByRole('button', { name: 'Add to stock' }).click();

  await expect(page.getByLabel('Warehouse, 510')).toBeVisible();
  await expect(page.getByText('Running low')).toBeHidden();
});
