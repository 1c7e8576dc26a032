import * as yup from 'yup';
import { textSchema } from '../../forms/fieldSchemas';

export const noteSchema = yup.object({ text: textSchema.required('Write a note') });
