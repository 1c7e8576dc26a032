import { chooseFile, openMoreRow } from './support/controls';
import { createUniqueEmail, expect, test } from './support/fixtures';
import { FRONT_PHOTO_PATH } from './support/housePhotos';

function pressButtonContaining(page, name) {
  return page.getByRole('button', { name }).click();
}

async function openSettingsPage(page, rowName) {
  await openMoreRow(page, 'Settings');
  await pressButtonContaining(page, rowName);
}

test('saves the company profile with a logo and a searched time zone', async ({ api, openApp }) => {
  const page = await openApp(api);
  await openSettingsPage(page, /Profile, logo/);

  await chooseFile(page, 'Add logo', FRONT_PHOTO_PATH);
  await expect(page.getByRole('button', { name: 'Change logo' })).toBeVisible();
  await pressButtonContaining(page, /^Time zone/);
  await page.getByRole('searchbox').fill('regina');
  await page.getByRole('radio', { name: /Regina/ }).click();
  await pressButtonContaining(page, 'Save');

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
  await pressButtonContaining(page, /^Project types$/);
  await pressButtonContaining(page, 'Add project type');
  await page.getByLabel('Name').fill('Churches');
  await page.getByLabel('Tax rate').fill('0');
  await pressButtonContaining(page, 'Save');

  await expect(page.getByRole('button', { name: 'Churches 0% tax' })).toBeVisible();
});

test('adds, edits and deletes a product', async ({ api, openApp }) => {
  const page = await openApp(api);
  await openSettingsPage(page, /^Price book/);

  await pressButtonContaining(page, 'Add product');
  await page.getByLabel('Name').fill('Tree wrap');
  await page.getByLabel('Price', { exact: true }).fill('$1,200.5');
  await pressButtonContaining(page, 'Save');
  await pressButtonContaining(page, 'Tree wrap $1,200.50 each');
  await page.getByRole('switch', { name: 'Taxable' }).click();
  await pressButtonContaining(page, 'Save');
  await pressButtonContaining(page, /^Tree wrap.*No tax/);
  await pressButtonContaining(page, 'Delete product');
  await pressButtonContaining(page.getByRole('dialog'), 'Delete product');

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
  await pressButtonContaining(page, 'Invite someone');
  await page.getByLabel('Name').fill('Pat Lee');
  await page.getByLabel('Email').fill(email);
  await pressButtonContaining(page, 'Send invitation');
  await pressButtonContaining(page, /^Pat Lee/);
  const memberPage = await openApp(await signIn(email), await openSecondBrowser());
  await expect(memberPage.getByRole('tab', { name: 'More' })).toBeVisible();

  await pressButtonContaining(page, /^Deactivate$/);
  await pressButtonContaining(page.getByRole('dialog'), 'Deactivate');

  await expect(memberPage.getByLabel('Email')).toBeVisible();
});

test('deletes the own sign-in from More', async ({ openApp, signInAs }) => {
  const staffApi = await signInAs('staff');
  const page = await openApp(staffApi);
  await page.getByRole('tab', { name: 'More' }).click();

  await pressButtonContaining(page, 'Delete my sign-in');
  await pressButtonContaining(page, 'Delete sign-in');

  await expect(page.getByText('Your sign-in was deleted')).toBeVisible();
  expect((await staffApi.send('GET', '/auth/me')).status()).toBe(401);
});
