import * as yup from 'yup';
import { percentSchema } from '../../forms/fieldSchemas';

const MAX_DECREASE_PCT = 50;

export const EMPTY_TERMS = {
  direction: 'raise',
  priceChangePct: '',
  discountPct: '',
  discountDeadline: null,
  notes: '',
};

export const termsSchema = yup.object({
  priceChangePct: percentSchema.when('direction', {
    is: 'lower',
    then: (schema) => schema.max(MAX_DECREASE_PCT, `Enter 0% to ${MAX_DECREASE_PCT}%`),
  }),
  discountPct: percentSchema,
  discountDeadline: yup
    .string()
    .nullable()
    .when('discountPct', {
      is: (discountPct) => discountPct > 0,
      then: (schema) => schema.required('Choose a day'),
    }),
  notes: yup.string().trim(),
});

/** Returns the parameters that the preview and the sending share, from validated form `values`. */
export function toTerms(season, { direction, priceChangePct, discountPct, discountDeadline }) {
  const magnitude = priceChangePct ?? 0;
  return {
    season,
    priceChangePct: direction === 'lower' ? 0 - magnitude : magnitude,
    ...(discountPct > 0 && { discountPct, discountDeadline }),
  };
}
