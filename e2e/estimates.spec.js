import { addCustomItem, chooseClient, createClient, ROOFLINE_ITEM } from './support/billing';
import { openMoreRow, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

async function startEstimate(page, client) {
  await openMoreRow(page, 'Estimates');
  await page.getByRole('button', { name: 'New estimate' }).first().click();
  await chooseClient(page, client.name);
}

async function openFirstEstimate(page) {
  await openMoreRow(page, 'Estimates');
  await page.getByRole('button', { name: 'Estimate #1' }).click();
}

test("acceptance check 2: uses the project type's tax rate and notes a different one", async ({
  api,
  openApp,
  page,
}) => {
  await api.patch('/company', { defaultTaxRate: 7, projectNumbersBeta: true });
  await api.post('/project-types', { name: 'Residential', taxRate: 8 });
  const client = await createClient(api);
  await openApp(api);
  await startEstimate(page, client);
  const taxRate = page.getByRole('textbox', { name: 'Tax rate' });
  await expect(taxRate).toHaveValue('7');

  await pressButton(page, 'Project type, None');
  await page.getByRole('radio', { name: 'Residential' }).click();
  await expect(taxRate).toHaveValue('8');
  await taxRate.fill('6');

  await expect(page.getByText('Differs from project type rate (8%)')).toBeVisible();
  await pressButton(page, 'Save draft');
  await expect(page.getByText('Project #1')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Totals' })).toContainText(
    'Differs from project type rate (8%)',
  );
});

test('acceptance check 3: totals 120 ft at $4.00 with 7% tax', async ({ api, openApp, page }) => {
  await api.patch('/company', { defaultTaxRate: 7 });
  const client = await createClient(api);
  await openApp(api);
  await startEstimate(page, client);

  await addCustomItem(page, { description: 'Front roofline', qty: '120', price: '$4.00' });

  const expectedTotals = /Subtotal\$480\.00Tax \(7%\)\$33\.60Total\$513\.60/;
  await expect(page.getByRole('group', { name: 'Totals' })).toHaveText(expectedTotals);
  await pressButton(page, 'Save draft');
  await expect(page.getByRole('heading', { name: 'Estimate #1' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Totals' })).toHaveText(expectedTotals);
});

test('emails a new proposal and offers its link', async ({ api, mailbox, openApp, page }) => {
  const client = await createClient(api);
  await openApp(api);
  await startEstimate(page, client);
  await page.getByRole('button', { name: 'Add item' }).click();
  await page.getByRole('button', { name: 'C9 roofline lights' }).click();
  await pressButton(page, 'Add to list');

  await pressButton(page, 'Send proposal');
  await pressButton(page, 'Share link');

  await expect(page.getByText('Link copied')).toBeVisible();
  const { text } = await mailbox.waitForMessage(client.email);
  expect(text).toContain(await page.evaluate(() => navigator.clipboard.readText()));
  await pressButton(page, 'Done');
  await expect(page.getByRole('group', { name: 'Summary' })).toContainText('Sent');
});

test('shows an approval live and creates the deposit invoice', async ({
  api,
  openApp,
  page,
  signIn,
}) => {
  const client = await createClient(api);
  const { id } = await api.post('/estimates', {
    clientId: client.id,
    items: [ROOFLINE_ITEM],
    taxRate: 7,
    depositPct: 50,
  });
  await api.post(`/estimates/${id}/send`, { email: false });
  const clientApi = await signIn(client.email);
  await openApp(api);
  await openFirstEstimate(page);
  await expect(page.getByText('Proposal sent')).toBeVisible();

  const { revision } = await clientApi.get(`/portal/estimates/${id}`);
  await clientApi.post(`/portal/estimates/${id}/approve`, {
    revision,
    signature: { name: client.name },
  });

  await expect(page.getByText(`Signed by ${client.name}`)).toBeVisible();
  await pressButton(page, 'Create deposit invoice');
  await expect(page.getByRole('group', { name: 'Summary' })).toHaveText(
    /Deposit due now.*\$256\.80.*Balance\$513\.60/,
  );
});

test('saves over a concurrent edit when asked to', async ({ api, openApp, page }) => {
  const client = await createClient(api);
  const { id } = await api.post('/estimates', { clientId: client.id, items: [ROOFLINE_ITEM] });
  await openApp(api);
  await openFirstEstimate(page);
  await pressButton(page, 'Edit');
  await page.getByLabel('Notes to client').fill('Warm white');
  await api.patch(`/estimates/${id}`, { notes: 'Multicolor' });

  await pressButton(page, 'Save draft');
  await pressButton(page, 'Save mine');

  await expect(page.getByText('Estimate #1 saved')).toBeVisible();
  expect(await api.get(`/estimates/${id}`)).toMatchObject({ notes: 'Warm white' });
});
