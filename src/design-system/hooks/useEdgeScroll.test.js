import { getScrollDirection } from './useEdgeScroll';

const VIEWPORT = { top: 200, bottom: 600 };

test.each([
  ['up near the top', { absoluteY: 220, translationY: -80 }, -1],
  ['down near the bottom', { absoluteY: 580, translationY: 80 }, 1],
  ['down past the bottom', { absoluteY: 630, translationY: 80 }, 1],
  ['nowhere in the middle', { absoluteY: 400, translationY: 80 }, 0],
  ['nowhere while leaving the top', { absoluteY: 220, translationY: 5 }, 0],
  ['nowhere while leaving the bottom', { absoluteY: 580, translationY: -5 }, 0],
])('a drag scrolls %s', (description, event, expectedDirection) => {
  expect(getScrollDirection(event, VIEWPORT)).toBe(expectedDirection);
});
