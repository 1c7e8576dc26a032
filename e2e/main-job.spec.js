import { pressButton } from './support/controls';
import { createUniqueEmail, expect, test } from './support/fixtures';
import { FRONT_PHOTO_PATH } from './support/housePhotos';
import { TraceCanvasDriver } from './support/TraceCanvasDriver';

const PHOTO_PATH = process.env.E2E_HOUSE_PHOTO ?? FRONT_PHOTO_PATH;
const CLIENT_NAME = 'Sample Homeowner';

async function recordPayment(page, method) {
  await pressButton(page, 'Record payment');
  await page.getByRole('radio', { name: method }).click();
  await pressButton(page, 'Save payment');
}

test('takes a new client from a house photo to a paid invoice', async ({
  company,
  mailbox,
  openSecondBrowser,
  page,
}) => {
  test.slow();
  const clientEmail = createUniqueEmail('client');

  await test.step('sign in', async () => {
    await page.goto('/');
    await page.getByLabel('Email', { exact: true }).fill(company.adminEmail);
    const code = await mailbox.captureSignInCode(company.adminEmail, () =>
      pressButton(page, 'Send code'),
    );
    await page.getByLabel('Six-digit code').fill(code);
  });

  await test.step('add the client', async () => {
    await page.getByRole('tab', { name: 'Clients' }).click();
    await pressButton(page, 'Add client');
    await page.getByRole('textbox', { name: 'Name' }).fill(CLIENT_NAME);
    await page.getByRole('textbox', { name: 'Email' }).fill(clientEmail);
    await page.getByRole('textbox', { name: 'Address' }).fill('12 Alder Court');
    await pressButton(page, 'Save client');
  });

  await test.step('trace the roof', async () => {
    await page.getByRole('button', { name: 'No map pin' }).click();
    await pressButton(page, 'Measure roof');
    await pressButton(page, 'Add a photo');
    const fileChooser = page.waitForEvent('filechooser');
    const upload = page.waitForResponse((response) => response.url().endsWith('/media'));
    await page.getByRole('button', { name: 'Choose from library' }).click();
    await (await fileChooser).setFiles(PHOTO_PATH);

    const canvas = new TraceCanvasDriver(page, await (await upload).json());
    await canvas.tapPoints([500, 600], [820, 600]);
    await page.getByRole('button', { name: /Double garage/i }).click();
    await canvas.tapPoints([100, 400], [500, 100], [900, 400]);
    await expect(page.getByRole('heading', { name: '50 ft', exact: true })).toBeVisible();
    await pressButton(page, 'Use in estimate');
  });

  await test.step('send the proposal', async () => {
    await pressButton(page, 'Send proposal');
    await pressButton(page.getByRole('dialog'), 'Done');
  });

  await test.step('the client signs from the emailed link while the office watches', async () => {
    const { text } = await mailbox.waitForMessage(clientEmail, /proposal/i);
    const clientPage = await openSecondBrowser();
    await clientPage.goto(/http\S+/.exec(text)[0]);
    await clientPage.getByRole('radio', { name: 'Type' }).click();
    await clientPage.getByLabel('Full name').fill(CLIENT_NAME);
    await pressButton(clientPage, 'Approve and sign');

    await expect(page.getByText(`Signed by ${CLIENT_NAME}`)).toBeVisible();
  });

  await test.step('record the deposit and the balance', async () => {
    const summary = page.getByRole('group', { name: 'Summary' });
    await pressButton(page, 'Create deposit invoice');
    await recordPayment(page, 'Check');
    await expect(summary).toHaveText(/Partial.*Balance\$200\.00/);
    await recordPayment(page, 'Cash');

    await expect(summary).toHaveText(/Paid.*Balance\$0\.00/);
  });
});
