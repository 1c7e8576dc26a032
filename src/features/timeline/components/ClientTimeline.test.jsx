import { screen, userEvent } from '@testing-library/react-native';
import { TEST_USERS } from '../../../../dev/inMemoryAccounts';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { ClientTimeline } from './ClientTimeline';

const CLIENT = { id: 'client-1', name: 'Mia Chen' };

function createActivity(fields) {
  return {
    id: 'activity-1',
    kind: 'note',
    text: '',
    details: {},
    user: TEST_USERS.admin,
    isByClient: false,
    createdAt: '2025-11-03T02:30:00Z',
    ...fields,
  };
}

function renderTimeline(items, role = 'admin') {
  return renderScreen(() => <ClientTimeline client={CLIENT} />, {
    role,
    company: { timeZone: 'America/Chicago' },
    routes: { 'GET /timeline': { items, nextCursor: null } },
  });
}

it("shows a day once, in the company's time zone", async () => {
  await renderTimeline([createActivity(), createActivity({ id: 'activity-2' })]);

  expect(await screen.findAllByText('Nov 2, 2025')).toHaveLength(1);
});

it('credits a view to the client', async () => {
  const details = { number: 4, amount: 51360 };
  await renderTimeline([
    createActivity({ kind: 'estimate_viewed', details, user: null, isByClient: true }),
  ]);

  expect(await screen.findByText('Mia Chen · 8:30 PM')).toBeOnTheScreen();
});

it("opens a payment's invoice", async () => {
  const details = { number: 7, amount: 20000, balance: 0, method: 'check' };
  const payment = createActivity({ kind: 'payment_received', recordId: 'invoice-1', details });
  const { getCurrentRoute } = await renderTimeline([payment]);

  await userEvent.press(await screen.findByText('$200.00 check payment received'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'InvoiceDetail',
    params: { invoiceId: 'invoice-1' },
  });
});

it("does not offer office staff a colleague's note for editing", async () => {
  await renderTimeline([createActivity({ text: 'Gate code 4411' })], 'staff');

  await screen.findByText('Gate code 4411');

  expect(screen.queryByRole('button', { name: /Gate code/ })).toBeNull();
});

it('shows a kind that a newer server added', async () => {
  await renderTimeline([createActivity({ kind: 'unknown_kind' })]);

  expect(await screen.findByText('Client updated')).toBeOnTheScreen();
});
