import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { ApiClient } from './ApiClient';
import { Mailbox } from './Mailbox';
import { settings } from './settings.cjs';

// The key and the value's shape match src/app/persistence.js.
const SESSION_STORAGE_KEY = 'session';

export function createUniqueEmail(prefix = 'user') {
  return `${prefix}-${randomUUID().slice(0, 8)}@e2e.example`;
}

/** Stores the session once per browser context, so that a sign-out survives a reload. */
async function storeSession(page, session) {
  const setupUrl = `${settings.previewUrl}/session-setup`;
  await page.route(setupUrl, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(setupUrl);
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [SESSION_STORAGE_KEY, JSON.stringify(session)],
  );
  await page.unroute(setupUrl);
}

async function collectPageErrors(context, pageErrors) {
  context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
  await context.addInitScript(() =>
    document.addEventListener('securitypolicyviolation', (event) => {
      throw new Error(`CSP directive ${event.effectiveDirective} blocked ${event.blockedURI}`);
    }),
  );
}

export const test = base.extend({
  /** Fails the test if any of its pages throws an uncaught error or violates its CSP. */
  pageErrors: async ({}, use) => {
    const errors = [];
    await use(errors);
    expect(errors, 'uncaught page errors').toEqual([]);
  },

  context: async ({ context, pageErrors }, use) => {
    await collectPageErrors(context, pageErrors);
    await use(context);
  },

  /** `openSecondBrowser(contextOptions?)` returns a page that shares no storage with `page`. */
  openSecondBrowser: async ({ browser, pageErrors }, use) => {
    const contexts = [];
    await use(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      await collectPageErrors(context, pageErrors);
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  mailbox: async ({ request }, use) => {
    await use(new Mailbox(new ApiClient(request)));
  },

  /** `signIn(email)` returns an ApiClient for that account. */
  signIn: async ({ request, mailbox }, use) => {
    const anonymousApi = new ApiClient(request);
    await use(async (email) => {
      const code = await mailbox.captureSignInCode(email, () =>
        anonymousApi.post('/auth/request', { email }),
      );
      const { token } = await anonymousApi.post('/auth/verify', { email, code });
      return new ApiClient(request, token);
    });
  },

  /** An empty company: `{ name, timeZone, adminEmail }`. */
  company: async ({ request }, use) => {
    const profile = { name: 'Northstar Lighting', timeZone: 'America/Chicago' };
    const { adminEmail } = await new ApiClient(request).post('/dev/companies', profile);
    await use({ ...profile, adminEmail });
  },

  /** An ApiClient for the company's admin. */
  api: async ({ company, signIn }, use) => {
    await use(await signIn(company.adminEmail));
  },

  /** `signInAs(role)` adds a user or client with that role and returns their ApiClient. */
  signInAs: async ({ api, signIn }, use) => {
    await use(async (role, name = 'Jordan Reyes') => {
      const email = createUniqueEmail(role);
      await (role === 'client'
        ? api.post('/clients', { name, email })
        : api.post('/users', { name, email, role }));
      return signIn(email);
    });
  },

  /** `openApp(api, targetPage?)` opens the app, signed in to the account of an ApiClient. */
  openApp: async ({ page }, use) => {
    await use(async (api, targetPage = page) => {
      await storeSession(targetPage, { token: api.token, profile: await api.get('/auth/me') });
      await targetPage.goto(settings.previewUrl);
      return targetPage;
    });
  },
});

export { expect };
