import { createUniqueEmail, expect, test } from './support/fixtures';

async function requestCode(page, email) {
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

async function signInWithCode(page, mailbox, email) {
  const code = await mailbox.captureSignInCode(email, () => requestCode(page, email));
  await page.getByLabel('Six-digit code').fill(code);
}

function getMoreTab(page) {
  return page.getByRole('tab', { name: 'More' });
}

test('signs in with the emailed code and stays signed in after a reload', async ({
  page,
  company,
  mailbox,
}) => {
  await signInWithCode(page, mailbox, company.adminEmail);
  await expect(getMoreTab(page)).toBeVisible();

  await page.reload();
  await getMoreTab(page).click();

  await expect(page.getByText(company.adminEmail)).toBeVisible();
});

test('shows "No account found" for an unknown address', async ({ page }) => {
  await requestCode(page, createUniqueEmail());

  await expect(page.getByText('No account found')).toBeVisible();
});

test('opens the chosen account of an address with two', async ({ page, api, company, mailbox }) => {
  await api.post('/clients', { name: 'Mia Chen', email: company.adminEmail });
  await signInWithCode(page, mailbox, company.adminEmail);

  await page.getByRole('button', { name: /Mia Chen/ }).click();
  await getMoreTab(page).click();

  await expect(page.getByText('Client', { exact: true })).toBeVisible();
});

test('revokes the session at sign-out', async ({ page, api, openApp }) => {
  await openApp(api);

  await getMoreTab(page).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect.poll(async () => (await api.send('GET', '/auth/me')).status()).toBe(401);
});

test('returns to sign-in when the session is ended elsewhere', async ({ page, api, openApp }) => {
  await openApp(api);
  await expect(getMoreTab(page)).toBeVisible();

  await api.post('/auth/sign-out');

  await expect(page.getByText('Your session ended')).toBeVisible();
});
