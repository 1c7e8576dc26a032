/** Returns a copy of `items` without `item` if it is there, and with it otherwise. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
