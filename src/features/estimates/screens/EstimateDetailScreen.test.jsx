import { screen } from '@testing-library/react-native';
import { createPage, ESTIMATE, INVOICE } from '../../../../dev/testing/billingFixtures';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { EstimateDetailScreen } from './EstimateDetailScreen';

function renderDetail(fields, invoices = []) {
  return renderScreen(EstimateDetailScreen, {
    params: { estimateId: ESTIMATE.id },
    routes: {
      'GET /estimates/:id': { ...ESTIMATE, ...fields },
      'GET /invoices': createPage(invoices),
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
