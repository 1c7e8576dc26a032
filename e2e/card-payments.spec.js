import { createClient, ROOFLINE_ITEM } from './support/billing';
import { openMoreRow, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

async function connectCardAccount(api, request) {
  const { url } = await api.post('/card-account/onboarding');
  await request.post(url);
  await api.post('/card-account/refresh');
}

/** Sends an invoice of $480 and returns its payment link. */
async function sendInvoice(api) {
  const { id: clientId } = await createClient(api);
  const { id } = await api.post('/invoices', { clientId, items: [ROOFLINE_ITEM], taxRate: 0 });
  return (await api.post(`/invoices/${id}/send`, { email: false })).paymentUrl;
}

/** Opens the stand-in processor's page for the amount due, and presses `outcome` there. */
async function payByCard(page, outcome) {
  await pressButton(page, 'Pay by card');
  await pressButton(page, 'Continue to payment');
  await pressButton(page, outcome);
}

test('a client signs and pays by card after a decline, and an admin refunds a part', async ({
  api,
  openApp,
  openSecondBrowser,
  page,
  request,
}) => {
  await connectCardAccount(api, request);
  const client = await createClient(api);
  const estimate = await api.post('/estimates', {
    clientId: client.id,
    items: [ROOFLINE_ITEM],
    taxRate: 7,
    depositPct: 50,
  });
  const { proposalUrl } = await api.post(`/estimates/${estimate.id}/send`, { email: false });
  const portal = await openSecondBrowser();

  await test.step('sign the proposal', async () => {
    await portal.goto(proposalUrl);
    await portal.getByRole('radio', { name: 'Type' }).click();
    await portal.getByLabel('Full name').fill('Dana Whitfield');
    await pressButton(portal, 'Approve and sign');
    await pressButton(portal, 'Pay deposit');
  });

  await test.step('the deposit is declined', async () => {
    await payByCard(portal, 'Decline the card');
    await portal.getByRole('link', { name: 'Back' }).click();
    await expect(portal.getByRole('alert')).toContainText('Your card has insufficient funds.');
  });

  await test.step('retry the deposit', async () => {
    await payByCard(portal, 'Pay');
    await expect(portal.getByText('$256.80 paid')).toBeVisible();
  });

  await test.step('pay the balance, which is confirmed late and without a webhook', async () => {
    await payByCard(portal, 'Pay, and confirm late');
    await expect(portal.getByText('Confirming your $256.80 payment')).toBeVisible();
    await expect(portal.getByText('Paid in full')).toBeVisible();
  });

  await test.step('refund a part', async () => {
    await openApp(api);
    await openMoreRow(page, 'Invoices');
    await page.getByRole('button', { name: 'Invoice #1' }).click();
    await page.getByRole('button', { name: 'Visa ending in 4242' }).first().click();
    await page.getByRole('button', { name: /^Refund/ }).click();
    await page.getByRole('textbox', { name: 'Amount' }).fill('40');
    await page.getByLabel('Reason').fill('Wreath left off');
    await pressButton(page, 'Refund to card');
    await expect(page.getByRole('group', { name: 'Summary' })).toContainText(
      'Paid$473.60Credited$40.00Balance$0.00',
    );
  });
});

test('an admin connects a card account in Settings', async ({ api, context, openApp, page }) => {
  await openApp(api);
  await openMoreRow(page, 'Settings');
  await page.getByRole('button', { name: 'Card payments' }).click();

  const [onboarding] = await Promise.all([
    context.waitForEvent('page'),
    pressButton(page, 'Connect Stripe'),
  ]);
  await pressButton(onboarding, 'Approve this account');

  await expect(page.getByText('Card payments are on')).toBeVisible();
});

test('a client downloads the invoice PDF from a payment link', async ({ api, page }) => {
  await page.goto(await sendInvoice(api));

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Get the PDF' }).click(),
  ]);

  expect(download.suggestedFilename()).toBe('Invoice-1.pdf');
});
