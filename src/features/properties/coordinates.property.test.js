import fc from 'fast-check';
import { formatCoordinates, parseCoordinates } from './coordinates';

const OPTIONS = { seed: 20261102, numRuns: 1000 };

function createDegrees(limit) {
  return fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((millionths) => millionths / 1e6);
}

const position = fc.record(
  { lat: createDegrees(90), lng: createDegrees(180) },
  { noNullPrototype: true },
);

const TOKENS = ['41.5', '87', '999.9', '-', ',', ' ', '°', "'", '"', 'N', 'W', '?q=', '/@', '%2C'];
const anyText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...TOKENS) }),
  fc.string({ unit: 'binary' }),
);

it('parses any text to a position on the globe, or null', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const { lat, lng } = parseCoordinates(text) ?? { lat: 0, lng: 0 };
      expect(Math.abs(lat) <= 90 && Math.abs(lng) <= 180).toBe(true);
    }),
    OPTIONS,
  );
});

it.each([
  ['plain text', (pair) => pair],
  ['a map query', (pair) => `https://maps.example/?q=${encodeURIComponent(pair)}&z=17`],
  ['a map view', (pair) => `https://maps.example/@${pair.replace(' ', '')},19z`],
])('reads every position from %s', (_description, formatText) => {
  fc.assert(
    fc.property(position, (expected) => {
      expect(parseCoordinates(formatText(formatCoordinates(expected)))).toEqual(expected);
    }),
    OPTIONS,
  );
});

it('reads degrees, minutes and seconds', () => {
  fc.assert(
    fc.property(fc.nat(89), fc.nat(59), fc.nat(59), (degrees, minutes, seconds) => {
      const angle = `${degrees}°${minutes}'${seconds}"`;
      const magnitude = degrees + minutes / 60 + seconds / 3600;
      expect(parseCoordinates(`${angle}N ${angle}W`)).toEqual({ lat: magnitude, lng: -magnitude });
    }),
    OPTIONS,
  );
});

it('rejects minutes or seconds above 60', () => {
  const excess = fc.integer({ min: 61, max: 99 });
  fc.assert(
    fc.property(excess, fc.constantFrom("'", '"'), (count, unit) => {
      expect(parseCoordinates(`41°${count}${unit}N 87°W`)).toBeNull();
    }),
    OPTIONS,
  );
});

// Without a degree sign or a space, 4152' could be split anywhere.
it('never splits one run of digits into degrees and minutes', () => {
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 59 }), (minutes) => {
      expect(parseCoordinates(`${minutes}'N 87°W`)).toBeNull();
    }),
    OPTIONS,
  );
});
