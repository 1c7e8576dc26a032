import AxeBuilder from '@axe-core/playwright';
import { getButton } from './support/controls';
import { createUniqueEmail, expect, test as base } from './support/fixtures';
import { FRONT_PHOTO_PATH } from './support/housePhotos';

const ROOFLINE = { description: 'C9 roofline lights', qty: 120, unit: 'ft', unitPrice: 400 };
const WREATH = { description: 'Lit wreath', qty: 1, unitPrice: 10_000, optional: true };

const test = base.extend({
  /** A sent estimate of $513.60 with one optional extra, and `url`, its link to the portal build. */
  proposal: async ({ api }, use) => {
    const client = await api.post('/clients', {
      name: 'Dana Whitfield',
      email: createUniqueEmail(),
    });
    const property = await api.post('/properties', { clientId: client.id, address: '12 Holly Ln' });
    const estimate = await api.post('/estimates', {
      clientId: client.id,
      propertyId: property.id,
      items: [ROOFLINE, WREATH],
      taxRate: 7,
      depositPct: 50,
    });
    const { proposalUrl } = await api.post(`/estimates/${estimate.id}/send`, { email: false });
    await use({ ...estimate, clientEmail: client.email, url: proposalUrl });
  },
});

async function signByTyping(page) {
  await page.getByRole('radio', { name: 'Type' }).click();
  await page.getByLabel('Full name').fill('Dana Whitfield');
  await getButton(page, 'Approve and sign').click();
}

/** Draws with touch events, which scroll the page unless the pad claims them. */
async function drawSignature(page, { x, y }) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [{ x: x + 30, y: y + 20 }]);
  for (const [offsetX, offsetY] of [
    [35, 70],
    [45, 120],
    [110, 40],
    [190, 100],
  ]) {
    await sendTouch('touchMove', [{ x: x + offsetX, y: y + offsetY }]);
  }
  await sendTouch('touchEnd', []);
}

async function expectNoSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
}

test('acceptance check 5: signing from the link approves the estimate and wins the opportunity', async ({
  api,
  page,
  proposal,
}) => {
  await page.goto(proposal.url);

  await signByTyping(page);

  await expect(page.getByText('Proposal approved')).toBeVisible();
  expect(await api.get(`/estimates/${proposal.id}`)).toMatchObject({
    status: 'approved',
    signature: { name: 'Dana Whitfield' },
  });
  expect(await api.get(`/opportunities/${proposal.opportunityId}`)).toMatchObject({ stage: 'won' });
});

test('a drawn signature approves the chosen extras', async ({
  api,
  openSecondBrowser,
  proposal,
}) => {
  const page = await openSecondBrowser({ viewport: { width: 390, height: 844 }, hasTouch: true });
  await page.goto(proposal.url);
  await page.getByRole('switch', { name: /Lit wreath/ }).tap();
  await page.getByLabel('Full name').fill('Dana Whitfield');
  const pad = page.getByRole('img', { name: /Signature pad/ });
  await pad.hover();
  const padBox = await pad.boundingBox();

  await drawSignature(page, padBox);
  expect(await pad.boundingBox()).toEqual(padBox);
  const approvalRequest = page.waitForRequest(/\/approve$/);
  await getButton(page, 'Approve and sign').click();

  await expect(page.getByRole('img', { name: 'Signature of Dana Whitfield' })).toBeVisible();
  expect((await approvalRequest).postDataJSON().signature.strokes[0].length).toBeGreaterThan(2);
  expect(await api.get(`/estimates/${proposal.id}`)).toMatchObject({ total: 62_060 });
});

test('a stale revision reloads the proposal and keeps the typed name', async ({
  api,
  page,
  proposal,
}) => {
  // The page refetches after it reports the view, and the edit must come after that.
  const viewedResponse = page.waitForResponse(
    async (response) =>
      response.url().endsWith(proposal.id) && (await response.json()).status === 'viewed',
  );
  await page.goto(proposal.url);
  await viewedResponse;
  await api.patch(`/estimates/${proposal.id}`, { items: [{ ...ROOFLINE, qty: 150 }] });

  await signByTyping(page);

  await expect(page.getByText('This proposal was just updated', { exact: true })).toBeInViewport();
  await expect(page.getByRole('group', { name: 'Totals' })).toContainText('$642.00');
  await expect(page.getByLabel('Full name')).toHaveValue('Dana Whitfield');
});

test('declining records the reason', async ({ api, page, proposal }) => {
  await page.goto(proposal.url);

  await getButton(page, 'Decline this proposal').click();
  await page.getByRole('textbox', { name: /Reason/ }).fill('Away this December');
  await getButton(page, 'Decline proposal').click();

  await expect(page.getByText('You declined this proposal')).toBeVisible();
  expect(await api.get(`/estimates/${proposal.id}`)).toMatchObject({
    status: 'declined',
    declineReason: 'Away this December',
  });
});

test('an expired link offers sign-in', async ({ api, page, proposal }) => {
  await api.delete(`/estimates/${proposal.id}/links`);

  await page.goto(proposal.url);
  await expect(page.getByText('This link has expired')).toBeVisible();
  await getButton(page, 'Sign in').click();

  await expect(getButton(page, 'Send code')).toBeVisible();
});

test('the proposal and its deposit invoice work by keyboard and pass axe', async ({
  api,
  page,
  proposal,
}) => {
  const photo = await api.uploadPhoto(FRONT_PHOTO_PATH);
  await api.post(`/properties/${proposal.propertyId}/photos`, { key: photo.key });
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto(proposal.url);
  await expect(page).toHaveTitle('Proposal #1 · Northstar Lighting');
  await expectNoSeriousViolations(page);

  await page.getByRole('switch', { name: /Lit wreath/ }).press('Space');
  await page.getByRole('radio', { name: 'Type' }).press('Space');
  await page.keyboard.press('Tab');
  await page.keyboard.type('Dana Whitfield');
  await getButton(page, 'Approve and sign').press('Enter');
  await getButton(page, 'Pay deposit').press('Enter');

  await expect(page).toHaveTitle('Invoice #1 · Northstar Lighting');
  await expect(page.getByText('Deposit due now').locator('../..')).toContainText('$310.30');
  await expectNoSeriousViolations(page);
});

test('a signed-in client signs a proposal from Home', async ({
  openApp,
  page,
  proposal,
  signIn,
}) => {
  await openApp(await signIn(proposal.clientEmail));

  await page.getByRole('button', { name: /Review and sign/ }).click();
  await signByTyping(page);
  await expect(page.getByText('Proposal approved')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', { name: /Pay your deposit/ })).toContainText('$256.80');
});
