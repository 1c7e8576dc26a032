import { screen, userEvent } from '@testing-library/react-native';
import { HttpError } from '../../../../dev/inMemoryAccounts';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { DashboardScreen } from './DashboardScreen';

const EMPTY_STAGES = { new: 0, contacted: 0, estimate_sent: 0, won: 0, lost: 0 };
const DASHBOARD = {
  today: '2026-11-02',
  pipelineCounts: { ...EMPTY_STAGES, won: 3 },
  pipelineValues: { ...EMPTY_STAGES, won: 90000 },
  outstandingBalance: 37550,
  unpaidInvoiceCount: 2,
  overdueInvoiceCount: 1,
  awaitingEstimateCount: 0,
  todayJobCount: 0,
  unscheduledJobCount: 0,
  dueFollowUpCount: 0,
  revenue: [
    { month: '2026-10-01', amount: 120000 },
    { month: '2026-11-01', amount: 5000 },
  ],
  setup: null,
};
const SETUP = {
  hasContactDetails: false,
  hasTaxRate: true,
  hasTeam: false,
  hasClient: false,
  hasLead: false,
};

function renderDashboard(fields, role) {
  return renderScreen(DashboardScreen, {
    role,
    routes: {
      'GET /dashboard': { ...DASHBOARD, ...fields },
      'GET /jobs': { items: [], nextCursor: null },
    },
  });
}

it.each([
  [/Outstanding/, 'Invoices', { status: 'unpaid' }],
  ['Overdue invoices, 1', 'Invoices', { status: 'overdue' }],
  ['Won, 3, $900.00', 'Pipeline', { stage: 'won' }],
  ['October 2026, $1,200.00', 'MonthlyPayments', { month: '2026-10-01' }],
])('opens the list behind %s', async (figureName, name, params) => {
  const { getCurrentRoute } = await renderDashboard();

  await userEvent.press(screen.getByRole('button', { name: figureName }));

  expect(getCurrentRoute()).toMatchObject({ name, params });
});

it('omits attention rows whose count is zero', async () => {
  await renderDashboard();

  expect(screen.queryByText('Unsigned proposals')).toBeNull();
});

it('says so when nothing needs attention', async () => {
  await renderDashboard({ overdueInvoiceCount: 0 });

  expect(screen.getByText("You're all caught up")).toBeOnTheScreen();
});

it.each([
  ['admin', '1 of 6 steps done'],
  ['staff', '0 of 3 steps done'],
])('counts only the set-up steps that role %s may take', async (role, expectedProgress) => {
  await renderDashboard({ setup: SETUP }, role);

  expect(screen.getByText(expectedProgress)).toBeOnTheScreen();
});

it("shows the server's message when loading fails", async () => {
  const failRequest = () => {
    throw new HttpError(503, 'The server is busy');
  };
  await renderScreen(DashboardScreen, { routes: { 'GET /dashboard': failRequest } });

  expect(screen.getByText('The server is busy')).toBeOnTheScreen();
});
