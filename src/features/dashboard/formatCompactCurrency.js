const SUFFIXES = ['', 'k', 'M', 'B'];

/** 423050 -> "$4.2k". Hermes on iOS has no compact number notation. */
export function formatCompactCurrency(cents) {
  let amount = Math.abs(cents) / 100;
  let suffixIndex = 0;
  while (Math.round(amount) >= 1000 && suffixIndex < SUFFIXES.length - 1) {
    amount /= 1000;
    suffixIndex += 1;
  }
  const decimalCount = suffixIndex > 0 && amount < 10 ? 1 : 0;
  return `${cents < 0 ? '-' : ''}$${Number(amount.toFixed(decimalCount))}${SUFFIXES[suffixIndex]}`;
}
