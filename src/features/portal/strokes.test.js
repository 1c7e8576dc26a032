import { createPathData, extendStroke, MAX_POINT_COUNT, startStroke } from './strokes';

const DOT = [[0, 0]];

it('extends only the last stroke', () => {
  expect(extendStroke([DOT, DOT], [5, 5])).toEqual([DOT, [...DOT, [5, 5]]]);
});

it('skips a point next to the previous one', () => {
  expect(extendStroke([DOT], [1, 0])).toEqual([DOT]);
});

it.each([startStroke, extendStroke])('%p adds no point beyond the limit', (addPoint) => {
  const strokes = [Array(MAX_POINT_COUNT).fill([0, 0])];

  expect(addPoint(strokes, [5, 5])).toBe(strokes);
});

it('draws a single point as a dot', () => {
  expect(createPathData([DOT])).toBe('M0,0L0,0');
});
