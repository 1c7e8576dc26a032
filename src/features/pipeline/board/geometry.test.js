import { calculateAutoScrollSpeed, calculateLayout, findColumnIndex } from './geometry';

const LAYOUT = calculateLayout(360, 5);

it('leaves part of the next column visible on a phone', () => {
  expect(LAYOUT).toMatchObject({ columnWidth: 300, columnInterval: 312, maxScrollX: 1220 });
});

it('does not scroll when every column fits', () => {
  expect(calculateLayout(2000, 5).maxScrollX).toBe(0);
});

it.each([
  [-50, 0],
  [321, 0],
  [322, 1],
  [9000, 4],
])('maps position %d to column %d', (contentX, expectedIndex) => {
  expect(findColumnIndex(contentX, LAYOUT)).toBe(expectedIndex);
});

it.each([
  ['in the middle', 180, 100, 0],
  ['halfway into the right edge', 332, 100, 260],
  ['beyond the left edge', -20, -100, -520],
  ['picked up at the left edge', 20, -4, 0],
  ['leaving the left edge', 40, 20, 0],
])('calculates the auto-scroll speed for a card %s', (_name, pointerX, translationX, expected) => {
  expect(calculateAutoScrollSpeed(pointerX, translationX, LAYOUT)).toBe(expected);
});
