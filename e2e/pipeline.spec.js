import { expect, test } from './support/fixtures';
import { createApprovedEstimate } from './support/sales';

const LEAD = { name: 'Mia Chen', phone: '(630) 555-0142', address: '12 Elm St' };
// Distances from the screen's edge. Nearer to it, the board scrolls faster.
const SLOW_SCROLL_DISTANCE = 44;
const FAST_SCROLL_DISTANCE = 4;

function getColumn(page, label) {
  return page.getByRole('region', { name: label });
}

function getCard(page, columnLabel, name) {
  return getColumn(page, columnLabel).getByRole('button', { name: new RegExp(`^${name}`) });
}

async function openPipeline(page) {
  await page.getByRole('tab', { name: 'Pipeline' }).click();
}

/** Holds `card` until it lifts, then keeps it at the right edge until `targetLabel` is under it. */
async function dragCard(page, card, targetLabel, edgeDistance) {
  await card.hover();
  const { y, height } = await card.boundingBox();
  await page.mouse.down();
  await expect(page.getByTestId('dragged-card')).toBeVisible();
  await page.mouse.move(page.viewportSize().width - edgeDistance, y + height / 2, { steps: 40 });
  await expect(page.getByRole('tab', { name: targetLabel, selected: true })).toBeVisible();
  await page.mouse.up();
}

test('moves a dragged card, and shows the move to a colleague', async ({
  api,
  openApp,
  openSecondBrowser,
  page,
  signInAs,
}) => {
  const lead = await api.post('/leads', LEAD);
  const colleaguePage = await openApp(await signInAs('staff'), await openSecondBrowser());
  await openPipeline(colleaguePage);
  await expect(getCard(colleaguePage, 'New Lead', LEAD.name)).toBeVisible();
  await openApp(api);
  await openPipeline(page);

  await dragCard(page, getCard(page, 'New Lead', LEAD.name), 'Contacted', SLOW_SCROLL_DISTANCE);

  await expect(getCard(page, 'Contacted', LEAD.name)).toBeInViewport({ ratio: 0.9 });
  await expect(getCard(colleaguePage, 'Contacted', LEAD.name)).toBeVisible();
  await expect(getCard(colleaguePage, 'New Lead', LEAD.name)).toBeHidden();
  expect(await api.get(`/opportunities/${lead.id}`)).toMatchObject({ stage: 'contacted' });
});

test('asks for a reason when a card is dragged to Lost', async ({ api, openApp, page }) => {
  const lead = await api.post('/leads', LEAD);
  await openApp(api);
  await openPipeline(page);

  await dragCard(page, getCard(page, 'New Lead', LEAD.name), 'Lost', FAST_SCROLL_DISTANCE);
  await page.getByRole('radio', { name: 'Price' }).click();
  await page.getByRole('button', { name: 'Mark as lost' }).click();

  await expect(page.getByText('Mia Chen moved to Lost')).toBeVisible();
  await expect(getCard(page, 'Lost', LEAD.name)).toBeInViewport({ ratio: 0.9 });
  expect(await api.get(`/opportunities/${lead.id}`)).toMatchObject({ lostReason: 'Price' });
});

test('returns a signed job to Won with the reason', async ({ api, openApp, page }) => {
  await createApprovedEstimate(api, 'Theo Okafor');
  await openApp(api);
  await page.getByRole('button', { name: /^Won, 1/ }).click();
  await expect(getCard(page, 'Won', 'Theo Okafor')).toBeInViewport({ ratio: 0.9 });

  await page.getByRole('button', { name: 'Move Theo Okafor' }).click();
  await page.getByRole('radio', { name: 'Contacted' }).click();

  await expect(page.getByText('signed the estimate, so this stays in Won')).toBeVisible();
  await expect(getCard(page, 'Won', 'Theo Okafor')).toBeVisible();
});

test('adds a duplicate lead to the existing client', async ({ api, openApp, page }) => {
  const client = await api.post('/clients', LEAD);
  await openApp(api);
  await page.getByRole('button', { name: 'New lead', exact: true }).click();

  await page.getByRole('textbox', { name: 'Name' }).fill('M. Chen');
  await page.getByRole('textbox', { name: 'Phone' }).fill('630.555.0142');
  await page.getByRole('button', { name: 'Save lead' }).click();
  await expect(page.getByText('Same phone')).toBeVisible();
  await page.getByRole('button', { name: 'Add lead to this client' }).click();

  await expect(page.getByRole('button', { name: 'Create estimate' })).toBeVisible();
  expect((await api.get('/opportunities')).items).toMatchObject([{ clientId: client.id }]);
});

test('saves the details and the follow-up of a lead', async ({ api, openApp, page }) => {
  const lead = await api.post('/leads', LEAD);
  await openApp(api);
  await openPipeline(page);
  await getCard(page, 'New Lead', LEAD.name).click();

  await page.getByRole('button', { name: 'Edit lead' }).click();
  await page.getByRole('textbox', { name: 'Value' }).fill('$1,200.50');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Call after 4 PM');
  await page.getByRole('button', { name: 'Save lead' }).click();
  await page.getByRole('button', { name: /^Follow-up/ }).click();
  await page.getByRole('button', { name: 'Pick a date' }).click();
  await page.getByLabel('Date', { exact: true }).fill('2099-11-02');
  await page.getByRole('button', { name: 'Set follow-up' }).click();

  await expect(page.getByRole('button', { name: 'Follow-up Follow up Nov 2' })).toBeVisible();
  expect(await api.get(`/opportunities/${lead.id}`)).toMatchObject({
    value: 120050,
    notes: 'Call after 4 PM',
    followUpDate: '2099-11-02',
  });
});
