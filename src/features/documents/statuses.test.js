import { addCalendarDays, getToday } from '../../lib/dates';
import { getEstimateStatus, getInvoiceStatus } from './statuses';

const TIME_ZONE = 'America/Chicago';

it.each([
  ['sent', 0, 'Unpaid'],
  ['sent', -1, 'Overdue'],
  ['partial', -1, 'Overdue'],
  ['paid', -1, 'Paid'],
  ['draft', -1, 'Draft'],
])('labels a %s invoice due in %d days as %s', (status, dayCount, expectedLabel) => {
  const dueDate = addCalendarDays(getToday(TIME_ZONE), dayCount);
  expect(getInvoiceStatus({ status, dueDate }, TIME_ZONE).label).toBe(expectedLabel);
});

it('labels a superseded estimate as replaced', () => {
  const estimate = { status: 'approved', supersededByEstimateId: 'estimate-2' };
  expect(getEstimateStatus(estimate).label).toBe('Replaced');
});
