import * as yup from 'yup';
import { textSchema } from '../../forms/fieldSchemas';

function limitLength(schema, maxLength) {
  return schema.max(maxLength, `Use ${maxLength.toLocaleString('en-US')} characters or fewer`);
}

const numberSchema = limitLength(textSchema, 40);

/** The server gives a blank `number` the next free one. */
export const newBinSchema = yup.object({
  number: numberSchema,
  shelf: limitLength(yup.string().trim(), 40),
  contents: limitLength(yup.string().trim(), 2000),
});

export const binSchema = newBinSchema.shape({
  number: numberSchema.required('Enter the number on the bin'),
});

export function getBinValues({ number = '', shelf = '', contents = '', condition = 'good' } = {}) {
  return { number, shelf, contents, condition };
}
