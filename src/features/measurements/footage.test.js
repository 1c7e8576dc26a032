import footageCases from '../../../test-data/footage_cases.json';
import { calculateLineFeet, calculateTotalFeet } from './footage';

const RECTANGLE = footageCases.findLast(({ references }) => references[0].heightFeet).references[0];

function createLine(startX, endX) {
  return { points: [startX, endX].map((x) => [x, 0]) };
}

it.each(footageCases)('matches the shared case: $name', ({ references, lines, ...expected }) => {
  const lineFeet = lines.map((line) =>
    calculateLineFeet(line, references[line.referenceIndex ?? 0]),
  );

  expect(lineFeet).toEqual(expected.expectedLineFeet);
  expect(calculateTotalFeet(lineFeet)).toBe(expected.expectedTotalFeet);
});

it('gives no footage without a reference', () => {
  expect(calculateLineFeet(createLine(0, 100), undefined)).toBeNull();
});

it('gives no footage for a reference whose ends coincide', () => {
  expect(calculateLineFeet(createLine(0, 100), { ...createLine(5, 5), feet: 16 })).toBeNull();
});

it("gives no footage past a rectangle's vanishing line", () => {
  expect(calculateLineFeet(createLine(0, 1300), RECTANGLE)).toBeNull();
});

it('gives no total while a line has no footage', () => {
  expect(calculateTotalFeet([12, null])).toBeNull();
});
