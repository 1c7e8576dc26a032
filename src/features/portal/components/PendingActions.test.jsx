import { screen } from '@testing-library/react-native';
import { PORTAL_INVOICE } from '../../../../dev/testing/portalRecords';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { PendingActions } from './PendingActions';

it.each([
  [null, "You're all set"],
  ['2099-12-01', 'Pay your invoice'],
])('lists a balance only once it is due, for dueDate %s', async (dueDate, expectedTitle) => {
  const invoice = {
    ...PORTAL_INVOICE,
    estimateId: 'estimate-1',
    isDepositOutstanding: false,
    dueDate,
  };
  const home = {
    company: invoice.company,
    awaitingDesigns: [],
    unsignedProposals: [],
    uninvoicedDeposits: [],
    unpaidInvoices: [invoice],
  };

  await renderScreen(() => <PendingActions home={home} />, { role: 'client' });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
