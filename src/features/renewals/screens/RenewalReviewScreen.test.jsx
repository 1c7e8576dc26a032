import { screen, userEvent } from '@testing-library/react-native';
import { HttpError } from '../../../../dev/inMemoryAccounts';
import { ESTIMATE } from '../../../../dev/testing/billingFixtures';
import { flushUpdates, renderScreen } from '../../../../dev/testing/renderApp';
import { RenewalReviewScreen } from './RenewalReviewScreen';

const TERMS = { season: 2030, priceChangePct: 5 };

function createOffer(id, name, total) {
  return {
    id,
    client: { name, email: `${id}@example.com` },
    property: { address: '12 Elm St' },
    previousTotal: 40000,
    pricing: { ...ESTIMATE, total },
  };
}

const OFFERS = [createOffer('ava', 'Ava Abbott', 42000), createOffer('ben', 'Ben Moreno', 63000)];

function renderReview(preview, routes) {
  return renderScreen(RenewalReviewScreen, {
    role: 'staff',
    params: { terms: TERMS, notes: '' },
    routes: { 'GET /renewals/preview': { offers: OFFERS, ...preview }, ...routes },
  });
}

async function sendRenewals(label) {
  await userEvent.press(await screen.findByRole('button', { name: label }));
  await userEvent.press(await screen.findByRole('button', { name: 'Send' }));
  await flushUpdates(500);
}

it('sends only the selected homes, with their previewed totals', async () => {
  const { server } = await renderReview({}, { 'POST /renewals': { createdCount: 1 } });

  await userEvent.press(await screen.findByRole('checkbox', { name: /Ava Abbott/ }));
  await sendRenewals('Send to 1 home');

  expect(server.getRequests('POST /renewals')[0].body).toEqual({
    ...TERMS,
    notes: '',
    homes: [{ id: 'ben', expectedTotal: 63000 }],
  });
});

it('marks an imported price as before tax', async () => {
  await renderReview({
    offers: [{ ...OFFERS[0], isImported: true, pricing: { ...ESTIMATE, tax: 2800 } }],
  });

  expect(await screen.findByText('was $400.00 + tax')).toBeOnTheScreen();
});

it('keeps the selection when sending is refused', async () => {
  function refuseRenewals() {
    throw new HttpError(409, 'The total for Ben Moreno has changed.');
  }
  await renderReview({}, { 'POST /renewals': refuseRenewals });

  await userEvent.press(await screen.findByRole('checkbox', { name: /Ava Abbott/ }));
  await sendRenewals('Send to 1 home');

  expect(screen.getByText('The total for Ben Moreno has changed.')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 selected')).toBeOnTheScreen();
});

it('cannot send with no home selected', async () => {
  await renderReview();

  await userEvent.press(await screen.findByRole('button', { name: 'Clear all' }));

  expect(screen.getByRole('button', { name: 'Choose homes' })).toBeDisabled();
});

it('explains an empty preview', async () => {
  await renderReview({ offers: [], estimatedCount: 3, inactiveCount: 1 });

  expect(
    await screen.findByText('Left out: 3 homes with an estimate already, 1 home marked Inactive.'),
  ).toBeOnTheScreen();
});
