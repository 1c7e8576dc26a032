export const BIN_STATUSES = {
  stored: { label: 'In storage', tone: 'neutral', movementLabel: 'Put back' },
  out: { label: 'Out', tone: 'info', movementLabel: 'Taken out' },
};

export const BIN_CONDITIONS = {
  good: { label: 'Good', tone: 'success' },
  needs_repair: { label: 'Needs repair', tone: 'warning' },
  needs_replacing: { label: 'Needs replacing', tone: 'danger' },
};

export function listOptions(entriesByValue) {
  return Object.entries(entriesByValue).map(([value, { label }]) => ({ value, label }));
}

/** "Bin B-12". An imported number may already start with the word. */
export function formatBinTitle({ number }) {
  return /^bins?\b/i.test(number) ? number : `Bin ${number}`;
}

/** "Bin B-12 · Shelf A3" */
export function formatBinLocation(bin) {
  return [formatBinTitle(bin), bin.shelf && `Shelf ${bin.shelf}`].filter(Boolean).join(' · ');
}
