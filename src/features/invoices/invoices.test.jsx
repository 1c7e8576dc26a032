import { screen, userEvent } from '@testing-library/react-native';
import { createNetworkError } from '../../../dev/inMemoryAccounts';
import { createPage, INVOICE } from '../../../dev/testing/billingFixtures';
import { renderScreen } from '../../../dev/testing/renderApp';
import { InvoiceDetailScreen } from './screens/InvoiceDetailScreen';
import { InvoicesScreen } from './screens/InvoicesScreen';

async function openPaymentSheet(routes) {
  await renderScreen(InvoiceDetailScreen, {
    params: { invoiceId: INVOICE.id },
    routes: {
      'GET /invoices/:id': INVOICE,
      'GET /invoices/:id/payments': createPage([]),
      ...routes,
    },
  });
  await userEvent.press(screen.getByRole('button', { name: 'Record payment' }));
}

it('filters the list by the status param', async () => {
  const { server } = await renderScreen(InvoicesScreen, {
    params: { status: 'overdue' },
    routes: {
      'GET /invoices/counts': { all: 1, overdue: 1, outstandingBalance: 50000 },
      'GET /invoices': createPage([INVOICE]),
    },
  });

  expect(screen.getByRole('radio', { name: /Overdue/ })).toBeChecked();
  expect(server.getRequests('GET /invoices')[0].query).toMatchObject({ status: 'overdue' });
});

it('prefills a payment with the amount due now', async () => {
  await openPaymentSheet();

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('250.00');
});

it('keeps the payment input when offline', async () => {
  await openPaymentSheet({
    'POST /invoices/:id/payments': () => {
      throw createNetworkError();
    },
  });
  await userEvent.type(await screen.findByLabelText('Check number'), '1042');

  await userEvent.press(screen.getByRole('button', { name: 'Save payment' }));

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Check number')).toHaveDisplayValue('1042');
});
