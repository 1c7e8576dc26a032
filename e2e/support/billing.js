import { pressButton } from './controls';
import { createUniqueEmail } from './fixtures';

export const ROOFLINE_ITEM = {
  description: 'Front roofline',
  qty: 120,
  unit: 'ft',
  unitPrice: 400,
};

export function createClient(api, fields) {
  const client = {
    name: 'Dana Whitfield',
    email: createUniqueEmail('client'),
    address: '12 Alder Court',
  };
  return api.post('/clients', { ...client, ...fields });
}

export async function chooseClient(page, name) {
  await pressButton(page, 'Choose a client');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function addCustomItem(page, { description, qty, price }) {
  await page.getByRole('button', { name: 'Add item' }).click();
  await pressButton(page, 'Custom item');
  const sheet = page.getByRole('dialog', { name: 'New item' });
  await sheet.getByLabel('Description').fill(description);
  await sheet.getByLabel('Quantity').fill(qty);
  await sheet.getByLabel('Unit price').fill(price);
  await pressButton(sheet, 'Add to list');
}
