export const QUANTITY_DECIMALS = 2;
export const PERCENT_DECIMALS = 4;

const QUANTITY_SCALE = 10n ** BigInt(QUANTITY_DECIMALS);
const PERCENT_SCALE = 100n * 10n ** BigInt(PERCENT_DECIMALS);

const currencyFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** Divides two non-negative BigInts. This is the only rounding rule for money in the app. */
function divideRoundingHalfUp(numerator, denominator) {
  return (2n * numerator + denominator) / (2n * denominator);
}

/** `value` has at most `decimals` decimals, so `Math.round` only removes binary float error. */
function toScaledInteger(value, decimals) {
  return BigInt(Math.round(value * Math.pow(10, decimals)));
}

function applyPercent(cents, percent) {
  return divideRoundingHalfUp(cents * toScaledInteger(percent, PERCENT_DECIMALS), PERCENT_SCALE);
}

function sumLineTotals(items) {
  return items.reduce((sum, item) => sum + BigInt(calculateLineTotal(item)), 0n);
}

/** Returns `qty × unitPrice` in cents. */
export function calculateLineTotal({ qty, unitPrice }) {
  const scaledTotal = toScaledInteger(qty, QUANTITY_DECIMALS) * BigInt(unitPrice);
  return Number(divideRoundingHalfUp(scaledTotal, QUANTITY_SCALE));
}

/**
 * Returns a document's totals in cents, for live previews. The server's totals are authoritative.
 * A `discountAmount` above zero replaces `discountPct` and is capped at the subtotal.
 */
export function calculateTotals({ items, taxRate, depositPct, discountPct, discountAmount }) {
  const includedItems = items.filter((item) => !item.optional || item.selected);
  const subtotal = sumLineTotals(includedItems);
  const taxableSubtotal = sumLineTotals(includedItems.filter((item) => item.taxable ?? true));

  const discount = discountAmount
    ? BigInt(Math.min(discountAmount, Number(subtotal)))
    : applyPercent(subtotal, discountPct ?? 0);
  const taxableDiscount =
    subtotal === 0n ? 0n : divideRoundingHalfUp(discount * taxableSubtotal, subtotal);
  const tax = applyPercent(taxableSubtotal - taxableDiscount, taxRate ?? 0);
  const total = subtotal - discount + tax;

  return {
    subtotal: Number(subtotal),
    discount: Number(discount),
    tax: Number(tax),
    total: Number(total),
    deposit: Number(applyPercent(total, depositPct ?? 0)),
  };
}

/** 120050 -> "$1,200.50" */
export function formatCurrency(cents) {
  return currencyFormat.format(cents / 100);
}

/** 120050 -> "1200.50", the initial text of an amount field. */
export function formatCurrencyInput(cents) {
  return (cents / 100).toFixed(2);
}
