/** Returns the largest size with the aspect ratio of `photo` that fits in `area`. */
export function fitSize(photo, area) {
  const scale = Math.min(area.width / photo.width, area.height / photo.height);
  return { width: Math.round(photo.width * scale), height: Math.round(photo.height * scale) };
}

/** Returns the `flexDirection` in which two copies of `photo` are largest, and their `size`. */
export function arrangePair(photo, area, gap) {
  const rowSize = fitSize(photo, { ...area, width: (area.width - gap) / 2 });
  const columnSize = fitSize(photo, { ...area, height: (area.height - gap) / 2 });
  return rowSize.width >= columnSize.width
    ? { flexDirection: 'row', size: rowSize }
    : { flexDirection: 'column', size: columnSize };
}
