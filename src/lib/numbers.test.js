import fc from 'fast-check';
import { formatCurrency } from './money';
import { parseCurrency, parsePercent, parseQuantity } from './numbers';

describe('parseCurrency', () => {
  it.each([
    ['$1,200.50', 120050],
    ['1200.5', 120050],
    [' $ 19.99 ', 1999],
    ['.5', 50],
    ['4.', 400],
    ['-$25', -2500],
  ])('reads %j as %d cents', (text, expected) => {
    expect(parseCurrency(text)).toBe(expected);
  });

  it.each(['', '$', '.', 'abc', '1.005', '12,5', '1e3', '1 2', '9'.repeat(20)])(
    'rejects %j',
    (text) => {
      expect(parseCurrency(text)).toBeNull();
    },
  );

  it('reads back every formatted amount', () => {
    fc.assert(
      fc.property(fc.integer({ min: -1e12, max: 1e12 }), (cents) => {
        expect(parseCurrency(formatCurrency(cents))).toBe(cents);
      }),
      { seed: 20261102 },
    );
  });
});

describe('parsePercent', () => {
  it('accepts a percent sign', () => {
    expect(parsePercent(' 8.25 % ')).toBe(8.25);
  });

  it('rejects more than four decimals', () => {
    expect(parsePercent('8.12345')).toBeNull();
  });
});

describe('parseQuantity', () => {
  it('accepts a thousands separator', () => {
    expect(parseQuantity('1,200.25')).toBe(1200.25);
  });

  it('rejects more than two decimals', () => {
    expect(parseQuantity('1.234')).toBeNull();
  });
});
