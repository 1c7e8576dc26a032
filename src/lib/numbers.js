import { PERCENT_DECIMALS, QUANTITY_DECIMALS } from './money';

// Commas are accepted only as thousands separators, so "12,5" is rejected instead of read as 125.
const DECIMAL_PATTERN = /^(-?)(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d*))?$/;

const decimalFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: PERCENT_DECIMALS });

/** Returns `text × 10^decimals`, or null if `text` is not a number or has more decimals. */
function parseScaledInteger(text, decimals) {
  const match = DECIMAL_PATTERN.exec(text.trim());
  if (!match || !/\d/.test(text)) return null;

  const [, sign, integerDigits, fractionDigits = ''] = match;
  const significantFraction = fractionDigits.replace(/0+$/, '');
  if (significantFraction.length > decimals) return null;

  const digits = integerDigits.replace(/,/g, '') + significantFraction.padEnd(decimals, '0');
  const magnitude = Number(digits);
  if (!Number.isSafeInteger(magnitude)) return null;
  return sign && magnitude > 0 ? -magnitude : magnitude;
}

function parseDecimal(text, decimals) {
  const scaledValue = parseScaledInteger(text, decimals);
  return scaledValue === null ? null : scaledValue / Math.pow(10, decimals);
}

/** "$1,200.50" -> 120050 (cents); null for invalid text. */
export function parseCurrency(text) {
  return parseScaledInteger(text.replace(/^\s*(-?)\$\s*/, '$1'), 2);
}

/** "8.25%" -> 8.25; null for invalid text. */
export function parsePercent(text) {
  return parseDecimal(text.replace(/%\s*$/, ''), PERCENT_DECIMALS);
}

/** "1,200.5" -> 1200.5; null for invalid text. */
export function parseQuantity(text) {
  return parseDecimal(text, QUANTITY_DECIMALS);
}

/** 8.25 -> "8.25%" */
export function formatPercent(percent) {
  return `${decimalFormat.format(percent)}%`;
}

/** 1200.5 -> "1,200.5" */
export function formatQuantity(quantity) {
  return decimalFormat.format(quantity);
}

/** (1200, "invoice") -> "1,200 invoices" */
export function formatCount(count, noun, pluralNoun = `${noun}s`) {
  return `${formatQuantity(count)} ${count === 1 ? noun : pluralNoun}`;
}

const METERS_PER_MILE = 1609.344;

/** The clock-in limit is in meters, so short distances are too. */
export function formatDistance(meters) {
  if (meters < METERS_PER_MILE) return `${formatQuantity(meters)} m`;
  return `${formatQuantity(Math.round((meters / METERS_PER_MILE) * 10) / 10)} mi`;
}
