import * as yup from 'yup';
import { createNumberSchema } from '../../forms/fieldSchemas';
import { MAX_FEET } from './footage';
import { formatFeet, parseLength } from './lengths';

const MAX_NAME_LENGTH = 60;

const nameSchema = yup
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);

export const lengthSchema = createNumberSchema(parseLength, `Enter a length such as 12.5 or 12' 6"`)
  .moreThan(0, 'Enter more than 0')
  .max(MAX_FEET, `Enter at most ${formatFeet(MAX_FEET)}`);

export const lineSchema = yup.object({ name: nameSchema, overrideFeet: lengthSchema });

export const edgeSchema = yup.object({
  name: nameSchema,
  feet: lengthSchema.required('Enter the length'),
});

export const rectangleSchema = yup.object({
  name: nameSchema,
  feet: lengthSchema.required('Enter the width'),
  heightFeet: lengthSchema.required('Enter the height'),
});
