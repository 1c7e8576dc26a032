import { formatCompactCurrency } from './formatCompactCurrency';

it.each([
  [56649, '$566'],
  [99960, '$1k'],
  [423050, '$4.2k'],
  [4823050, '$48k'],
  [99_960_000, '$1M'],
  [123_456_789, '$1.2M'],
  [-250000, '-$2.5k'],
])('formats %d cents as %s', (cents, expected) => {
  expect(formatCompactCurrency(cents)).toBe(expected);
});
