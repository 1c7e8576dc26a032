/** The board's layout, in points. The functions are worklets, because drags run on the UI thread. */
export const BOARD_PADDING = 16;
export const COLUMN_GAP = 12;
export const COLUMN_PADDING = 8;

const MAX_COLUMN_WIDTH = 340;
// Keeps part of the next column visible, which shows that the board scrolls.
const NEXT_COLUMN_VISIBLE_WIDTH = 32;
const AUTO_SCROLL_ZONE_WIDTH = 56;
const MAX_AUTO_SCROLL_SPEED = 520;
const MIN_AUTO_SCROLL_TRANSLATION = 12;

export function calculateLayout(boardWidth, columnCount) {
  const availableWidth = boardWidth - BOARD_PADDING - COLUMN_GAP - NEXT_COLUMN_VISIBLE_WIDTH;
  const columnWidth = Math.min(availableWidth, MAX_COLUMN_WIDTH);
  const columnInterval = columnWidth + COLUMN_GAP;
  const contentWidth = columnCount * columnInterval - COLUMN_GAP + 2 * BOARD_PADDING;
  const maxScrollX = Math.max(contentWidth - boardWidth, 0);
  return { boardWidth, columnCount, columnWidth, columnInterval, maxScrollX };
}

/** Returns the index of the column nearest to `contentX`, a position in the scrolled content. */
export function findColumnIndex(contentX, { columnInterval, columnCount }) {
  'worklet';
  const index = Math.floor((contentX - BOARD_PADDING + COLUMN_GAP / 2) / columnInterval);
  return Math.min(Math.max(index, 0), columnCount - 1);
}

/**
 * Returns points per second, negative towards the left. A card that is picked up near an edge
 * causes no scrolling until `translationX` shows that it has moved towards that edge.
 */
export function calculateAutoScrollSpeed(pointerX, translationX, { boardWidth }) {
  'worklet';
  if (Math.abs(translationX) < MIN_AUTO_SCROLL_TRANSLATION) return 0;
  const edgeDistance = translationX > 0 ? boardWidth - pointerX : pointerX;
  const intensity = Math.min(1 - edgeDistance / AUTO_SCROLL_ZONE_WIDTH, 1);
  return intensity > 0 ? Math.sign(translationX) * intensity * MAX_AUTO_SCROLL_SPEED : 0;
}
