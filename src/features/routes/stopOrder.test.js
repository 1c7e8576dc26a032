import { getDropIndex, getRowShift, moveItem } from './stopOrder';

it('moves an item to its new index', () => {
  expect(moveItem(['a', 'b', 'c'], 0, 2)).toEqual(['b', 'c', 'a']);
});

it.each([
  [24, 1],
  [26, 2],
  [-500, 0],
  [500, 3],
])('drops a row that was dragged %d points at index %d', (offset, expectedIndex) => {
  expect(getDropIndex({ fromIndex: 1, offset }, 50, 4)).toBe(expectedIndex);
});

it('shifts only the rows that the dragged row has passed', () => {
  expect([0, 2, 3].map((index) => getRowShift(index, 1, 2))).toEqual([0, -1, 0]);
});
