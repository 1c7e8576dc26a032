import { createClient, ROOFLINE_ITEM } from './support/billing';
import { pressButton } from './support/controls';
import { expect, test as base } from './support/fixtures';
import { FRONT_PHOTO_PATH } from './support/housePhotos';
import { settings } from './support/settings.cjs';

const test = base.extend({
  client: async ({ api }, use) => {
    await use(await createClient(api));
  },
  clientApi: async ({ client, signIn }, use) => {
    await use(await signIn(client.email));
  },
});

function getThread(page) {
  return page.getByRole('log', { name: 'Messages' });
}

async function sendText(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await pressButton(page, 'Send');
}

async function attachPhoto(page, actionName) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, actionName);
  await (await fileChooser).setFiles(FRONT_PHOTO_PATH);
}

test('the office and a client talk live, with unread counts and read state', async ({
  api,
  clientApi,
  openApp,
  openSecondBrowser,
}) => {
  const office = await openApp(api);
  const portal = await openApp(clientApi, await openSecondBrowser());
  await portal.getByRole('tab', { name: 'Messages' }).click();
  await pressButton(portal, 'Attach');
  await attachPhoto(portal, 'Choose a photo');
  await expect(portal.getByRole('button', { name: 'Remove Photo' })).toBeVisible();
  await sendText(portal, 'Can you do this roof?');

  await pressButton(office, 'Messages, 1 unread');
  await office.getByRole('button', { name: /^Dana Whitfield, 1 unread/ }).click();
  await expect(office.getByRole('button', { name: 'Open photo' })).toBeVisible();
  await expect(getThread(portal)).toContainText('Read');

  await sendText(office, 'We can, on Friday.');
  await expect(getThread(portal)).toContainText('We can, on Friday.');
});

test('a payment request shows as paid once it is paid', async ({ api, client, openApp }) => {
  const invoice = await api.post('/invoices', {
    clientId: client.id,
    items: [ROOFLINE_ITEM],
    taxRate: 0,
  });
  const page = await openApp(api);
  await pressButton(page, 'Messages');
  await pressButton(page, 'New message');
  await page.getByRole('dialog').getByRole('button', { name: client.name }).click();
  await pressButton(page, 'Attach');
  await pressButton(page, 'Payment request');
  await page.getByRole('button', { name: /^Invoice #1/ }).click();
  await pressButton(page, 'Send');
  await expect(getThread(page)).toContainText('$480.00 due');

  await api.post(`/invoices/${invoice.id}/payments`, { amount: 48_000, method: 'cash' });

  await expect(getThread(page)).toContainText('Paid');
});

test('a change that is asked for from a link notifies the office', async ({
  api,
  client,
  openApp,
  openSecondBrowser,
}) => {
  const estimate = await api.post('/estimates', { clientId: client.id, items: [ROOFLINE_ITEM] });
  const { proposalUrl } = await api.post(`/estimates/${estimate.id}/send`, { email: false });
  const office = await openApp(api);
  const link = await openSecondBrowser();
  await link.goto(proposalUrl);
  await pressButton(link, 'Ask for a change');
  await link.getByLabel('What would you like changed?').fill('Add the garage');
  await pressButton(link, 'Send request');
  await expect(link.getByText('Request sent')).toBeVisible();

  await office.getByRole('button', { name: /^Notifications, \d unread/ }).click();
  await office.getByRole('button', { name: /^Unread, Message from Dana Whitfield/ }).click();

  await expect(getThread(office)).toContainText('Change requested');
});

test('a reported problem becomes an unscheduled service job', async ({
  api,
  client,
  clientApi,
  openApp,
}) => {
  const page = await openApp(clientApi);
  await page.getByRole('button', { name: /^Report a problem/ }).click();
  await page.getByLabel("What's wrong?").fill('The garage strand is out');
  await pressButton(page, 'Add a photo');
  await attachPhoto(page, 'Choose from library');
  await expect(page.getByRole('button', { name: 'Remove Photo' })).toBeVisible();
  await pressButton(page, 'Send report');

  await expect(getThread(page)).toContainText('Problem reported');
  const { items } = await api.get('/jobs', { clientId: client.id });
  expect(items).toMatchObject([{ type: 'service', start: null }]);
});

test("the email's link opens the thread after sign-in", async ({ api, client, mailbox, page }) => {
  await api.post('/messages', { clientId: client.id, body: 'See you Friday' });

  await page.goto(`${settings.apiUrl}/inbox`);
  await page.getByLabel('Email').fill(client.email);
  const code = await mailbox.captureSignInCode(client.email, () => page.keyboard.press('Enter'));
  await page.getByRole('textbox', { name: /code/i }).fill(code);

  await expect(getThread(page)).toContainText('See you Friday');
});

test('a draft survives a restart of the app', async ({ api, client, openApp, page }) => {
  await api.post('/messages', { clientId: client.id, body: 'Hello' });
  await openApp(api);
  await pressButton(page, 'Messages');
  await page.getByRole('button', { name: /^Dana Whitfield/ }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('See you at 9');

  await page.reload();

  await pressButton(page, 'Messages');
  await page.getByRole('button', { name: /^Dana Whitfield, Draft: See you at 9/ }).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('See you at 9');
});
