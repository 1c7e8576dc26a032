import { expect, test } from './support/fixtures';

const CLIENT = { name: 'Renée Dubois', phone: '(630) 555-0142', address: '342 Foxglove Dr' };
const ITEMS = [{ description: 'C9 roofline lights', qty: 1, unitPrice: 50000 }];

async function searchAndOpen(page, text, resultName) {
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('button', { name: resultName }).click();
}

async function openTimeline(page) {
  await searchAndOpen(page, '555.0142', CLIENT.name);
  await page.getByRole('tab', { name: 'Timeline' }).click();
}

test('finds an invoice by its number', async ({ api, openApp }) => {
  const client = await api.post('/clients', CLIENT);
  await api.post('/invoices', { clientId: client.id, items: ITEMS });
  const page = await openApp(api);

  await searchAndOpen(page, 'invoice 1', /Invoice #1/);

  await expect(page.getByRole('heading', { name: 'Invoice #1' })).toBeVisible();
});

test("shows a colleague's payment on the timeline without a refresh", async ({
  api,
  openApp,
  signInAs,
}) => {
  const client = await api.post('/clients', CLIENT);
  const invoice = await api.post('/invoices', { clientId: client.id, items: ITEMS });
  const colleagueApi = await signInAs('staff', 'Jordan Reyes');
  const page = await openApp(api);
  await openTimeline(page);
  await expect(page.getByText('Client added')).toBeVisible();

  await colleagueApi.post(`/invoices/${invoice.id}/payments`, { amount: 20000, method: 'cash' });

  await expect(
    page.getByRole('button', {
      name: /\$200.00 cash payment received.*\$300.00 left.*Jordan Reyes/,
    }),
  ).toBeVisible();
});

test('adds, edits and deletes a note', async ({ api, openApp }) => {
  await api.post('/clients', CLIENT);
  const page = await openApp(api);
  await openTimeline(page);

  await page.getByRole('button', { name: 'Add note' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Gate code 4411');
  await page.getByRole('button', { name: 'Save note' }).click();
  await page.getByRole('button', { name: /Gate code 4411/ }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Gate code 5522');
  await page.getByRole('button', { name: 'Save note' }).click();
  await page.getByRole('button', { name: /Edited.*Gate code 5522/ }).click();
  await page.getByRole('button', { name: 'Delete note' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Note deleted')).toBeVisible();
  await expect(page.getByText('Gate code 5522')).toBeHidden();
});
