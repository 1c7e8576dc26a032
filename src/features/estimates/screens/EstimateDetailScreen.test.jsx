import { screen } from '@testing-library/react-native';
import { createPage, ESTIMATE, INVOICE } from '../../../../dev/testing/billingFixtures';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { EstimateDetailScreen } from './EstimateDetailScreen';

function renderDetail(fields, invoices = [], changeRequests = []) {
  return renderScreen(EstimateDetailScreen, {
    params: { estimateId: ESTIMATE.id },
    routes: {
      'GET /estimates/:id': { ...ESTIMATE, ...fields },
      'GET /invoices': createPage(invoices),
      'GET /messages': createPage(changeRequests),
    },
  });
}

it("shows the client's reason for declining", async () => {
  await renderDetail({
    status: 'declined',
    declinedAt: ESTIMATE.createdAt,
    declineReason: 'Over budget',
  });

  expect(screen.getByText('“Over budget”')).toBeOnTheScreen();
});

it('offers a change in place of an edit once approved', async () => {
  await renderDetail({ status: 'approved' });

  expect(screen.getByRole('button', { name: 'Make a change' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

it.each([
  ['sent', 'Open invoice #1'],
  ['void', 'Create deposit invoice'],
])('with a %s invoice offers "%s"', async (status, expectedLabel) => {
  await renderDetail({ status: 'approved' }, [{ ...INVOICE, status }]);

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

describe('a change request', () => {
  const REQUEST = { id: 'message-1', body: 'Add the garage', sentAt: '2026-10-02T15:00:00Z' };
  const NOTICE_TITLE = 'The client asked for a change';

  it('shows as a notice while it is newer than the proposal', async () => {
    await renderDetail({ status: 'viewed', sentAt: '2026-10-01T15:00:00Z' }, [], [REQUEST]);

    expect(await screen.findByText(NOTICE_TITLE)).toBeOnTheScreen();
  });

  it('shows only in the history after a declined proposal is reopened', async () => {
    await renderDetail({ status: 'sent', sentAt: '2026-10-03T15:00:00Z' }, [], [REQUEST]);

    expect(await screen.findByText('“Add the garage”')).toBeOnTheScreen();
    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });
});
