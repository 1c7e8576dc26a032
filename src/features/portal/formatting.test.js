import { formatAmountDue } from './formatting';

const TIME_ZONE = 'America/Chicago';

it.each([
  ['a deposit', { isDepositOutstanding: true, dueDate: '2999-11-02' }, '$50.00 due now'],
  ['a balance before its due date', { dueDate: '2999-11-02' }, '$50.00 due Nov 2'],
  ['a balance after its due date', { dueDate: '2020-11-02' }, '$50.00 overdue'],
  ['a balance before its install', { estimateId: 'estimate-1' }, '$50.00 after install'],
  ['a balance without a due date', { dueDate: null }, '$50.00 due now'],
])('formats the amount due of %s', (_, fields, expectedText) => {
  const invoice = { status: 'sent', dueNow: 5000, ...fields };

  expect(formatAmountDue(invoice, TIME_ZONE)).toBe(expectedText);
});
