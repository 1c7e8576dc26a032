import path from 'node:path';
import { serverDirectory } from '../dev/tools/settings.cjs';
import { createUniqueEmail, expect, test } from './support/fixtures';

const LOGO_PATH = path.join(serverDirectory, 'dev/houses/demo_house_1.jpg');

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

async function openSettingsPage(page, rowName) {
  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, /^Settings/);
  await pressButton(page, rowName);
}

test('saves the company profile with a logo and a searched time zone', async ({ api, openApp }) => {
  const page = await openApp(api);
  await openSettingsPage(page, /Profile, logo/);

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add logo');
  await (await fileChooser).setFiles(LOGO_PATH);
  await expect(page.getByRole('button', { name: 'Change logo' })).toBeVisible();
  await pressButton(page, /^Time zone/);
  await page.getByRole('searchbox').fill('regina');
  await page.getByRole('radio', { name: /Regina/ }).click();
  await pressButton(page, 'Save');

  await expect(page.getByText('Company profile saved')).toBeVisible();
  expect(await api.get('/company')).toMatchObject({
    timeZone: 'America/Regina',
    logo: { key: expect.any(String) },
  });
});

test('turns on the beta and adds a project type with a 0% rate', async ({ api, openApp }) => {
  const page = await openApp(api);
  await openSettingsPage(page, /^Beta features/);

  await page.getByRole('switch', { name: 'Project numbers' }).click();
  await pressButton(page, /^Project types$/);
  await pressButton(page, 'Add project type');
  await page.getByLabel('Name').fill('Churches');
  await page.getByLabel('Tax rate').fill('0');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Churches 0% tax' })).toBeVisible();
});

test('adds, edits and deletes a product', async ({ api, openApp }) => {
  const page = await openApp(api);
  await openSettingsPage(page, /^Price book/);

  await pressButton(page, 'Add product');
  await page.getByLabel('Name').fill('Tree wrap');
  await page.getByLabel('Price').fill('$1,200.5');
  await pressButton(page, 'Save');
  await pressButton(page, 'Tree wrap $1,200.50 each');
  await page.getByRole('switch', { name: 'Taxable' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, /^Tree wrap.*No tax/);
  await pressButton(page, 'Delete product');
  await pressButton(page.getByRole('dialog'), 'Delete product');

  await expect(page.getByText('Product deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Tree wrap/ })).toBeHidden();
});

test('invites a member, and deactivating them signs them out', async ({
  api,
  openApp,
  openSecondBrowser,
  signIn,
}) => {
  const email = createUniqueEmail('crew');
  const page = await openApp(api);
  await openSettingsPage(page, /^Staff and roles/);
  await pressButton(page, 'Invite someone');
  await page.getByLabel('Name').fill('Pat Lee');
  await page.getByLabel('Email').fill(email);
  await pressButton(page, 'Send invitation');
  await pressButton(page, /^Pat Lee/);
  const memberPage = await openApp(await signIn(email), await openSecondBrowser());
  await expect(memberPage.getByRole('tab', { name: 'More' })).toBeVisible();

  await pressButton(page, /^Deactivate$/);
  await pressButton(page.getByRole('dialog'), 'Deactivate');

  await expect(memberPage.getByLabel('Email')).toBeVisible();
});

test('deletes the own sign-in from More', async ({ openApp, signInAs }) => {
  const staffApi = await signInAs('staff');
  const page = await openApp(staffApi);
  await page.getByRole('tab', { name: 'More' }).click();

  await pressButton(page, 'Delete my sign-in');
  await pressButton(page, 'Delete sign-in');

  await expect(page.getByText('Your sign-in was deleted')).toBeVisible();
  expect((await staffApi.send('GET', '/auth/me')).status()).toBe(401);
});
