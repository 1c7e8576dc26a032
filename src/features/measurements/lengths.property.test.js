import fc from 'fast-check';
import { formatLength, parseLength } from './lengths';

const OPTIONS = { seed: 20261102, numRuns: 1000 };

const TOKENS = ['0', '7', '12', '.', ',', '-', ' ', "'", '"', '’', '”', 'ft', 'feet', 'in'];
const anyText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...TOKENS), maxLength: 8 }),
  fc.string({ unit: 'binary' }),
);

it('parses any text to a length of zero or more, or null', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const feet = parseLength(text) ?? 0;
      expect(Number.isFinite(feet) && feet >= 0).toBe(true);
    }),
    OPTIONS,
  );
});

it('reads feet and inches in every notation', () => {
  const notation = fc.tuple(
    fc.constantFrom("'", '’', '′', 'ft', ' FT.', ' feet'),
    fc.constantFrom('', ' ', '-', ' - '),
    fc.constantFrom('', '"', '”', '″', "''", 'in', ' In.', ' inches'),
  );
  fc.assert(
    fc.property(fc.nat(9999), fc.nat(11), notation, (feet, inches, units) => {
      const [feetUnit, separator, inchesUnit] = units;
      const text = `${feet}${feetUnit}${separator}${inches}${inchesUnit}`;
      expect(parseLength(text)).toBe(feet + inches / 12);
    }),
    OPTIONS,
  );
});

it('reads back every formatted length to a hundredth of an inch', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 10_000, noNaN: true }), (feet) => {
      expect(parseLength(formatLength(feet))).toBeCloseTo(feet, 3);
    }),
    OPTIONS,
  );
});
