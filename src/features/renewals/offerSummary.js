import { formatDate } from '../../lib/dates';
import { formatPercent } from '../../lib/numbers';
import { formatHomeCount } from '../seasons/homeStages';

/** "Prices up 5% · 10% off until Sep 30" */
export function describeTerms({ priceChangePct, discountPct, discountDeadline }) {
  const direction = priceChangePct > 0 ? 'up' : 'down';
  const prices = priceChangePct
    ? `Prices ${direction} ${formatPercent(Math.abs(priceChangePct))}`
    : 'No price change';
  if (!discountPct) return prices;
  const lastDay = formatDate(discountDeadline, undefined, 'MMM d');
  return `${prices} · ${formatPercent(discountPct)} off until ${lastDay}`;
}

/** Says which of last season's homes the preview does not list; null if it lists them all. */
export function describeOmittedHomes({ inactiveCount, estimatedCount, overflowCount }) {
  const reasons = [
    [estimatedCount, 'with an estimate already'],
    [inactiveCount, 'marked Inactive'],
    [overflowCount, 'for a second batch'],
  ].filter(([homeCount]) => homeCount > 0);
  if (reasons.length === 0) return null;
  const phrases = reasons.map(([homeCount, reason]) => `${formatHomeCount(homeCount)} ${reason}`);
  return `Left out: ${phrases.join(', ')}.`;
}

export function filterOffers(offers, search) {
  const words = search.toLowerCase().split(/\s+/);
  return offers.filter(({ client, property }) => {
    const text = `${client.name} ${property?.address ?? ''}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
}

export function sumTotals(offers) {
  return offers.reduce((sum, offer) => sum + offer.pricing.total, 0);
}
