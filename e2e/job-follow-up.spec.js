import { randomUUID } from 'node:crypto';
import { createCrewJob } from './support/crewJob';
import { createUniqueEmail, expect, test } from './support/fixtures';

const REVIEW_URL = 'https://reviews.example/northstar';

async function sendFollowUp(page, name) {
  const offer = page.getByRole('button', { name });
  await offer.click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(offer).toContainText('Sent');
}

test('the client gets the balance request and review link of a finished job', async ({
  api,
  signInAs,
  signIn,
  openApp,
  page,
}) => {
  const crewApi = await signInAs('crew', 'Luis Ortega');
  const { id: jobId, clientId } = await createCrewJob(api, crewApi);
  const email = createUniqueEmail('client');
  await api.patch(`/clients/${clientId}`, { email });
  await api.patch('/company', { reviewUrl: REVIEW_URL });
  const items = [{ description: 'Roofline lights', qty: 1, unitPrice: 50000 }];
  const invoice = await api.post('/invoices', { clientId, jobId, items });
  await api.post(`/invoices/${invoice.id}/payments`, { amount: 20000, method: 'cash' });
  await crewApi.post('/job-completions', { id: randomUUID(), jobId });
  await openApp(api);
  await page.getByRole('button', { name: 'Jobs today' }).click();
  await page.getByRole('button', { name: 'Dana Whitfield' }).click();

  await sendFollowUp(page, /^Send the balance request.*\$300\.00/);
  await sendFollowUp(page, /^Send the review link/);

  const clientApi = await signIn(email);
  const { items: messages } = await clientApi.get('/portal/messages');
  expect(messages.flatMap(({ attachments }) => attachments)).toMatchObject([
    { type: 'review_link', reviewUrl: REVIEW_URL },
    { type: 'payment_request', refId: invoice.id },
  ]);
});
