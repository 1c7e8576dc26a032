import { getHomeRoute } from './homeStages';

const HOME = { estimateId: 'e', invoiceId: 'i', installId: 'up', takedownId: 'down' };

it.each([
  ['signed', ['EstimateDetail', { estimateId: 'e' }]],
  ['scheduled', ['JobDetail', { jobId: 'up' }]],
  ['stillUp', ['JobDetail', { jobId: 'down' }]],
  ['unpaid', ['InvoiceDetail', { invoiceId: 'i' }]],
])('opens the record behind the %s stage', (stage, expectedRoute) => {
  expect(getHomeRoute(HOME, stage)).toEqual(expectedRoute);
});

it('opens the install of a home that is still up and has no takedown', () => {
  expect(getHomeRoute({ ...HOME, takedownId: null }, 'stillUp')[1]).toEqual({ jobId: 'up' });
});
