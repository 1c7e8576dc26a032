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

/** Puts `noun` before a code such as "B-12", but not before words such as "Back wall". */
function addNoun(noun, text) {
  return /^[a-z]{3}/i.test(text) ? text : `${noun} ${text}`;
}

export function formatBinTitle({ number }) {
  return addNoun('Bin', number);
}

/** "Bin B-12 · Shelf A3" */
export function formatBinLocation(bin) {
  return [formatBinTitle(bin), bin.shelf && addNoun('Shelf', bin.shelf)]
    .filter(Boolean)
    .join(' · ');
}
