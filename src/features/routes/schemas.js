import * as yup from 'yup';
import { quantitySchema } from '../../forms/fieldSchemas';

function createRangeSchema(minimum, maximum) {
  const message = `Enter ${minimum} to ${maximum}`;
  return quantitySchema.required(message).min(minimum, message).max(maximum, message);
}

export const driveTimeSchema = yup.object({
  roadFactor: createRangeSchema(1, 3),
  driveSpeedMph: createRangeSchema(5, 75).integer('Enter a whole number'),
});
