import { expect, test } from './support/fixtures';
import { settings } from './support/settings.cjs';

test('the API serves the portal build', async ({ page }) => {
  await page.goto(settings.publicUrl);

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect(page.locator('#splash')).toHaveCount(0);
});

test('the portal blocks an inline script', async ({ page, pageErrors }) => {
  await page.goto(settings.publicUrl);

  await page.evaluate(() => {
    const script = document.createElement('script');
    script.textContent = 'window.hasRun = true';
    document.body.append(script);
  });

  await expect.poll(() => pageErrors.pop()).toMatch(/script-src-elem blocked inline/);
});

test('the portal reloads on reconnecting after a screen failed to download', async ({
  context,
  page,
  signInAs,
}) => {
  const clientApi = await signInAs('client');
  const session = { token: clientApi.token, profile: await clientApi.get('/auth/me') };
  await page.addInitScript(
    (value) => localStorage.setItem('session', value),
    JSON.stringify(session),
  );
  await page.goto(settings.publicUrl);
  const messagesTab = page.getByRole('tab', { name: 'Messages' });
  await messagesTab.waitFor();
  await context.setOffline(true);
  await messagesTab.click();
  await expect(page.getByText('Check your connection, then try again.')).toBeVisible();

  await context.setOffline(false);

  await messagesTab.click();
  await expect(page.getByText('How can we help?')).toBeVisible();
});

test('a wide window shows the preview at phone width', async ({ openSecondBrowser }) => {
  const page = await openSecondBrowser({ viewport: { width: 1280, height: 900 } });

  await page.goto('/');

  const sendCodeButton = page.frameLocator('iframe').getByRole('button', { name: 'Send code' });
  expect(await sendCodeButton.evaluate(() => window.innerWidth)).toBe(390);
});

for (const role of ['admin', 'staff', 'crew', 'client']) {
  test(`the app starts from a stored ${role} session`, async ({ page, signInAs, openApp }) => {
    await openApp(await signInAs(role));

    await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  });
}
