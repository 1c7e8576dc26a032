import fc from 'fast-check';
import totalsCases from '../../test-data/totals_cases.json';
import { calculateTotals, formatCurrency } from './money';

const PROPERTY_OPTIONS = { seed: 20261102, numRuns: 200 };

const itemArbitrary = fc.record({
  qty: fc.integer({ min: 1, max: 1_000_000 }).map((hundredths) => hundredths / 100),
  unitPrice: fc.nat(10_000_000),
  taxable: fc.boolean(),
  optional: fc.boolean(),
  selected: fc.boolean(),
});
const documentArbitrary = fc.record({
  items: fc.array(itemArbitrary),
  taxRate: fc.nat(250_000).map((scaledRate) => scaledRate / 10_000),
  depositPct: fc.nat(100),
  discountPct: fc.nat(100),
});

function assertForAllDocuments(predicate) {
  fc.assert(fc.property(documentArbitrary, predicate), PROPERTY_OPTIONS);
}

describe('calculateTotals', () => {
  it.each(totalsCases)('matches the shared case: $name', ({ expected, ...document }) => {
    expect(calculateTotals(document)).toEqual(expected);
  });

  it('applies a fixed discount before tax', () => {
    const items = [{ qty: 1, unitPrice: 10000 }];

    expect(calculateTotals({ items, taxRate: 10, discountAmount: 2500 })).toMatchObject({
      discount: 2500,
      tax: 750,
      total: 8250,
    });
  });

  it('caps a fixed discount at the subtotal', () => {
    const items = [{ qty: 1, unitPrice: 1000 }];

    expect(calculateTotals({ items, taxRate: 7, discountAmount: 5000 }).total).toBe(0);
  });

  it('does not depend on the order of the items', () => {
    assertForAllDocuments((document) => {
      const reversed = { ...document, items: [...document.items].reverse() };
      expect(calculateTotals(reversed)).toEqual(calculateTotals(document));
    });
  });

  it('ignores an optional item that is not selected', () => {
    assertForAllDocuments((document) => {
      const extra = { qty: 3, unitPrice: 999, optional: true, selected: false };
      const extended = { ...document, items: [...document.items, extra] };
      expect(calculateTotals(extended)).toEqual(calculateTotals(document));
    });
  });

  it('never asks for a deposit above the total', () => {
    assertForAllDocuments((document) => {
      const { deposit, total } = calculateTotals(document);
      expect(deposit).toBeLessThanOrEqual(total);
    });
  });

  it('gives the same totals for a percentage and its equivalent fixed discount', () => {
    assertForAllDocuments((document) => {
      const totals = calculateTotals(document);
      const fixed = { ...document, discountPct: 0, discountAmount: totals.discount };
      expect(calculateTotals(fixed)).toEqual(totals);
    });
  });
});

describe('formatCurrency', () => {
  it.each([
    [0, '$0.00'],
    [123456789, '$1,234,567.89'],
    [-2500, '-$25.00'],
  ])('formats %d cents as %s', (cents, expected) => {
    expect(formatCurrency(cents)).toBe(expected);
  });
});
