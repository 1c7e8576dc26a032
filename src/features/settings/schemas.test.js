import { billingSchema, projectTypeSchema, reviewLinkSchema } from './schemas';

it.each([
  ['', null],
  ['0', 0],
  ['8.25%', 8.25],
])('converts the project type rate %p to %p', (taxRate, expected) => {
  expect(projectTypeSchema.validateSync({ name: 'Churches', taxRate }).taxRate).toBe(expected);
});

it.each([
  ['g.page/r/sample/review', 'https://g.page/r/sample/review'],
  [' https://example.com/reviews ', 'https://example.com/reviews'],
  ['', null],
])('converts the review link %p to %p', (reviewUrl, expected) => {
  expect(reviewLinkSchema.validateSync({ reviewUrl }).reviewUrl).toBe(expected);
});

it.each(['', '1.5', '366', 'soon'])('rejects %p as the invoice due days', (invoiceDueDays) => {
  expect(() => billingSchema.validateSyncAt('invoiceDueDays', { invoiceDueDays })).toThrow(
    'Enter 0 to 365 days',
  );
});
