import * as yup from 'yup';
import { textSchema } from '../../forms/fieldSchemas';

export const addressSchema = yup.object({ address: textSchema.required('Enter an address') });
