import { formatQuantity, parseQuantity } from '../../lib/numbers';

const INCHES_PER_FOOT = 12;
const FEET_UNIT = /\s*(?:feet|foot|ft\.?|['’′])/;
const INCHES_UNIT = /\s*(?:inches|inch|in\.?|["”″]|''|’’)$/;

function parseUnsignedNumber(text) {
  return text.includes('-') ? null : parseQuantity(text);
}

/** Returns the feet in `12.5`, `12' 6"`, `12 ft 6 in` or `150 in`; null for any other text. */
export function parseLength(text) {
  const normalizedText = text.trim().toLowerCase();
  const parts = normalizedText.replace(INCHES_UNIT, '').split(FEET_UNIT);
  if (parts.length > 2) return null;

  const leadingNumber = parseUnsignedNumber(parts[0]);
  if (leadingNumber === null) return null;
  if (parts.length === 1) {
    return INCHES_UNIT.test(normalizedText) ? leadingNumber / INCHES_PER_FOOT : leadingNumber;
  }

  // Plans write 12'-6", where the hyphen is a separator.
  const inchesText = parts[1].replace(/^\s*-/, '');
  const inches = inchesText === '' ? 0 : parseUnsignedNumber(inchesText);
  if (inches === null || inches >= INCHES_PER_FOOT) return null;
  return leadingNumber + inches / INCHES_PER_FOOT;
}

/** 1200.5 -> "1,200.5 ft" */
export function formatFeet(feet) {
  return `${formatQuantity(feet)} ft`;
}

/** Formats a typed length so that `parseLength` reads it back: 6.667 -> "6 ft 8 in". */
export function formatLength(feet) {
  const wholeFeet = Math.floor(feet);
  const inches = Number(((feet - wholeFeet) * INCHES_PER_FOOT).toFixed(2));
  if (inches === INCHES_PER_FOOT) return formatFeet(wholeFeet + 1);
  if (inches === 0) return formatFeet(wholeFeet);
  if (feet === Number(feet.toFixed(2))) return formatFeet(feet);
  return `${formatFeet(wholeFeet)} ${inches} in`;
}

export function formatOptionalLength(feet) {
  return feet ? formatLength(feet) : '';
}

/** "16 ft", or "16 ft × 7 ft" for a rectangle. */
export function formatReferenceSize({ feet, heightFeet }) {
  return [feet, heightFeet].filter(Boolean).map(formatLength).join(' × ');
}
