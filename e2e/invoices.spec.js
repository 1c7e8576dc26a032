import { addCustomItem, chooseClient, createClient } from './support/billing';
import { openMoreRow, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

const CHECK_PAYMENT = { amount: 20000, method: 'check', checkNo: '1042' };

/** Creates and sends an invoice of $500. */
async function createInvoice(api) {
  const client = await createClient(api);
  const items = [{ description: 'Install', qty: 1, unitPrice: 50000 }];
  const invoice = await api.post('/invoices', { clientId: client.id, items, taxRate: 0 });
  await api.post(`/invoices/${invoice.id}/send`, { email: false });
  return invoice;
}

async function openFirstInvoice(page) {
  await openMoreRow(page, 'Invoices');
  await page.getByRole('button', { name: 'Invoice #1' }).click();
}

function getSummary(page) {
  return page.getByRole('group', { name: 'Summary' });
}

test('acceptance check 6: a $200 check leaves a partial invoice with a $300 balance', async ({
  api,
  openApp,
  page,
}) => {
  await createInvoice(api);
  await openApp(api);
  await openFirstInvoice(page);

  await pressButton(page, 'Record payment');
  await page.getByRole('textbox', { name: 'Amount' }).fill('200');
  await page.getByLabel('Check number').fill('1042');
  await pressButton(page, 'Save payment');

  await expect(getSummary(page)).toHaveText(/Partial.*Balance\$300\.00/);
  await expect(page.getByRole('button', { name: 'Check #1042' })).toContainText('$200.00');
});

test('acceptance check 7: refuses $400 cash on a $300 balance', async ({ api, openApp, page }) => {
  const { id } = await createInvoice(api);
  await api.post(`/invoices/${id}/payments`, CHECK_PAYMENT);
  await openApp(api);
  await openFirstInvoice(page);

  await pressButton(page, 'Record payment');
  await page.getByRole('radio', { name: 'Cash' }).click();
  const amount = page.getByRole('textbox', { name: 'Amount' });
  await amount.fill('400');
  await pressButton(page, 'Save payment');

  await expect(amount).toHaveAccessibleDescription('Amount exceeds balance');
  await expect(amount).toHaveValue('400');
  expect(await api.get(`/invoices/${id}`)).toMatchObject({ balance: 30000 });
});

test('voids an invoice after its payment is reversed', async ({ api, openApp, page }) => {
  const { id } = await createInvoice(api);
  await api.post(`/invoices/${id}/payments`, CHECK_PAYMENT);
  await openApp(api);
  await openFirstInvoice(page);

  await page.getByRole('button', { name: 'Check #1042' }).click();
  await page.getByRole('button', { name: 'Reverse payment' }).click();
  await page.getByLabel('Reason').fill('Check bounced');
  await pressButton(page, 'Reverse $200.00');
  await expect(getSummary(page)).toContainText('Balance$500.00');
  await pressButton(page, 'More');
  await pressButton(page, 'Void invoice');
  await pressButton(page.getByRole('dialog', { name: 'Void invoice #1?' }), 'Void invoice');

  await expect(getSummary(page)).toContainText('Nothing is owed');
  await expect(page.getByText('Check #1042 reversal')).toBeVisible();
});

test('sends an invoice made from scratch with a due date', async ({ api, openApp, page }) => {
  const client = await createClient(api, { email: null });
  await openApp(api);
  await openMoreRow(page, 'Invoices');
  await page.getByRole('button', { name: 'New invoice' }).first().click();
  await chooseClient(page, client.name);
  await addCustomItem(page, { description: 'Service call', qty: '1', price: '95' });
  await page.getByRole('button', { name: 'Due date' }).click();
  await page.getByLabel('Date', { exact: true }).fill('2099-12-01');
  await pressButton(page, 'Done');

  await pressButton(page, 'Send payment link');
  await pressButton(page.getByRole('dialog', { name: 'Link ready' }), 'Done');

  await expect(getSummary(page)).toHaveText(/Unpaid\$95\.00.*Dec 1, 2099/);
});
