import { screen, userEvent } from '@testing-library/react-native';
import { flushUpdates, renderScreen } from '../../../../dev/testing/renderApp';
import { ReportRecordsScreen } from './ReportRecordsScreen';
import { ReportScreen } from './ReportScreen';

const NOVEMBER = { fromDate: '2026-11-01', toDate: '2026-11-30' };
const REVENUE = {
  card: 30000,
  cash: 0,
  check: 5000,
  amount: 35000,
  returned: -2500,
  entryCount: 3,
};
const BALANCE = { invoiceCount: 1, balance: 30000 };
const TAX = {
  taxableSales: 38000,
  nonTaxableSales: 9000,
  tax: 2660,
  invoiceCount: 1,
  creditCount: 1,
};
const WINS = { leadCount: 3, wonCount: 1, lostCount: 1, openCount: 1, wonValue: 900, winRate: 50 };
const HOURS = { jobCount: 2, untimedJobCount: 1, estimatedMinutes: 600, workedMinutes: 750 };

const ROUTES = {
  'GET /reports/revenue': { rows: [{ ...NOVEMBER, ...REVENUE }], total: REVENUE },
  'GET /reports/aging': {
    rows: [{ bucket: 'days_31_to_60', ...BALANCE }],
    total: BALANCE,
    overdue: BALANCE,
  },
  'GET /reports/sales-tax': { rows: [{ taxRate: 0, ...TAX }], total: TAX },
  'GET /reports/win-rate': { rows: [{ leadSource: null, ...WINS }], total: WINS },
  'GET /reports/crew-hours': { rows: [{ crew: null, ...HOURS }], total: HOURS },
};

function renderReport(reportName, routes) {
  return renderScreen(ReportScreen, { params: { reportName }, routes: { ...ROUTES, ...routes } });
}

it.each([
  ['revenue', 'November 2026, Card, $300.00', { range: NOVEMBER, filters: { method: 'card' } }],
  ['revenue', /Refunds and reversals/, { filters: { isReturned: true } }],
  ['aging', '31 to 60 days late, $300.00', { filters: { bucket: 'days_31_to_60' } }],
  [
    'sales-tax',
    '0% rate, Non-taxable sales, $90.00',
    { filters: { taxRate: 0, amountName: 'nonTaxableSales' } },
  ],
  ['win-rate', 'No source, Lost, 1', { filters: { leadSource: 'none', outcome: 'lost' } }],
  ['crew-hours', 'No crew', { filters: { crewId: 'none' } }],
  ['crew-hours', 'See which', { filters: { isTimed: false } }],
])('opens the records of the %s figure %s', async (reportName, name, expectedParams) => {
  const { getCurrentRoute } = await renderReport(reportName);

  await userEvent.press(await screen.findByRole('button', { name }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'ReportRecords',
    params: { reportName, ...expectedParams },
  });
});

it('starts with the range in its params', async () => {
  const { server } = await renderScreen(ReportScreen, {
    params: { reportName: 'revenue', range: NOVEMBER },
    routes: ROUTES,
  });
  await flushUpdates();

  expect(server.getRequests('GET /reports/revenue')).toMatchObject([{ query: NOVEMBER }]);
});

it('offers all time for dates without records', async () => {
  await renderReport('win-rate', {
    'GET /reports/win-rate': ({ query }) =>
      query.fromDate ? { rows: [] } : ROUTES['GET /reports/win-rate'],
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Show all time' }));

  expect(await screen.findByText('No source')).toBeOnTheScreen();
});

it('reloads a report after a payment', async () => {
  const { server } = await renderReport('aging');
  await screen.findByText('By age');
  server.addRoutes({ 'GET /reports/aging': { total: { invoiceCount: 0, balance: 0 } } });

  server.emitEvent({ type: 'payment', id: 'payment-1', clientId: 'client-1' });
  await flushUpdates();

  expect(await screen.findByText('No unpaid invoices')).toBeOnTheScreen();
});

it('lists the amounts of the pressed figure under that figure', async () => {
  const entry = {
    at: '2026-11-05T18:00:00Z',
    taxRate: 0,
    invoiceNumber: 4,
    clientName: 'Dana Whitfield',
  };
  const items = [
    { ...entry, id: 'credit-1', isCredit: true, taxableSales: -10000, tax: -700 },
    { ...entry, id: 'invoice-1', isCredit: false, taxableSales: 48000, tax: 3360 },
  ];
  const filters = { taxRate: 0, amountName: 'taxableSales' };

  await renderScreen(ReportRecordsScreen, {
    params: { reportName: 'sales-tax', title: 'Taxable sales', range: NOVEMBER, filters },
    routes: { ...ROUTES, 'GET /reports/sales-tax/records': { items, nextCursor: null } },
  });

  await screen.findByText('1 invoice, 1 credit');
  const amounts = screen.getAllByText(/\$/).map((text) => text.props.children);
  expect(amounts).toEqual(['$380.00', '-$100.00', '$480.00']);
});
