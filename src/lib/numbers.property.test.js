import fc from 'fast-check';
import {
  formatPercent,
  formatQuantity,
  parseCurrency,
  parsePercent,
  parseQuantity,
} from './numbers';

const OPTIONS = { seed: 20261102, numRuns: 1000 };

const numberLikeText = fc.string({ unit: fc.constantFrom(...'0159.,-$% e'), maxLength: 24 });
const anyText = fc.oneof(numberLikeText, fc.string({ unit: 'binary' }));

it('parses any text to whole cents or null', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      expect(Number.isSafeInteger(parseCurrency(text) ?? 0)).toBe(true);
    }),
    OPTIONS,
  );
});

it.each([
  ['parseCurrency', parseCurrency, 100],
  ['parsePercent', parsePercent, 1],
  ['parseQuantity', parseQuantity, 1],
])('%s returns the value of the digits that it accepts', (_name, parse, scale) => {
  fc.assert(
    fc.property(numberLikeText, (text) => {
      fc.pre(parse(text) !== null);
      expect(parse(text) / scale).toBeCloseTo(Number(text.replace(/[$%, ]/g, '')), 6);
    }),
    { ...OPTIONS, numRuns: 200 },
  );
});

it('reads back every formatted percentage', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), (scaledPercent) => {
      const percent = scaledPercent / 10_000;
      expect(parsePercent(formatPercent(percent))).toBe(percent);
    }),
    OPTIONS,
  );
});

it('reads back every formatted quantity', () => {
  fc.assert(
    fc.property(fc.nat(100_000_000), (hundredths) => {
      expect(parseQuantity(formatQuantity(hundredths / 100))).toBe(hundredths / 100);
    }),
    OPTIONS,
  );
});
