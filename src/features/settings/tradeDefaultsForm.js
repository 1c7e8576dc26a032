import * as yup from 'yup';
import { percentSchema, quantitySchema } from '../../forms/fieldSchemas';
import { LIGHT_TYPES } from '../../lib/lightTypes';

const SPACING_MESSAGE = 'Enter 2 to 48 inches';
const LIMIT_MESSAGE = 'Enter a whole number up to 10,000';

const bulbSchema = yup.object({
  spacingInches: quantitySchema
    .required(SPACING_MESSAGE)
    .min(2, SPACING_MESSAGE)
    .max(48, SPACING_MESSAGE),
  watts: quantitySchema.required('Enter the watts').max(25, 'Enter 25 or less'),
});
const loadLimitSchema = quantitySchema
  .required(LIMIT_MESSAGE)
  .integer(LIMIT_MESSAGE)
  .max(10_000, LIMIT_MESSAGE);

export const tradeDefaultsSchema = yup.object({
  installMinutesPerFoot: quantitySchema.required('Enter the minutes').max(60, 'Enter 60 or less'),
  takedownLabourPct: percentSchema.required('Enter a percentage'),
  lightingDefaults: yup.object({
    ...Object.fromEntries(LIGHT_TYPES.map(({ value }) => [value, bulbSchema])),
    maxBulbsPerFeed: loadLimitSchema,
    maxConnectedMiniWatts: loadLimitSchema,
    maxCircuitWatts: loadLimitSchema,
    extraCordPct: percentSchema.required('Enter a percentage, or 0 for none'),
  }),
});

/** Converts each number in `values`, at any depth, to the string that a text field holds. */
function stringifyNumbers(values) {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'number' ? String(value) : stringifyNumbers(value),
    ]),
  );
}

export function getTradeDefaultsValues({
  installMinutesPerFoot,
  takedownLabourPct,
  lightingDefaults,
}) {
  return stringifyNumbers({ installMinutesPerFoot, takedownLabourPct, lightingDefaults });
}
