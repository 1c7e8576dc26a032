export function moveItem(items, fromIndex, toIndex) {
  const otherItems = items.filter((item, index) => index !== fromIndex);
  return [...otherItems.slice(0, toIndex), items[fromIndex], ...otherItems.slice(toIndex)];
}

/** Returns the index at which a row lands after a drag of `offset` points from `fromIndex`. */
export function getDropIndex({ fromIndex, offset }, rowHeight, rowCount) {
  'worklet';
  return Math.min(Math.max(fromIndex + Math.round(offset / rowHeight), 0), rowCount - 1);
}

/** Returns -1, 0 or 1: how many rows the row at `index` moves to make room for a dragged one. */
export function getRowShift(index, fromIndex, dropIndex) {
  'worklet';
  if (fromIndex < index && index <= dropIndex) return -1;
  return dropIndex <= index && index < fromIndex ? 1 : 0;
}
