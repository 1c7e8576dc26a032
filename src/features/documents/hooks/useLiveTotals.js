import { useWatch } from 'react-hook-form';
import { calculateTotals } from '../../../lib/money';
import { parseRates } from '../documentForm';

/** Returns `{ rates, totals }` for the current input. Only the calling component re-renders. */
export function useLiveTotals(control) {
  const [items, discountType, discount, taxRate, depositPct] = useWatch({
    control,
    name: ['items', 'discountType', 'discount', 'taxRate', 'depositPct'],
  });
  const rates = parseRates({ discountType, discount, taxRate, depositPct });
  return { rates, totals: calculateTotals({ items, ...rates }) };
}
