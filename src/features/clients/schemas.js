import * as yup from 'yup';
import { emailSchema, phoneSchema, textSchema } from '../../forms/fieldSchemas';
import { formatPhone } from '../../lib/phone';

export const clientSchema = yup.object({
  name: textSchema.required('Enter a name'),
  phone: phoneSchema,
  email: emailSchema,
  address: textSchema,
  notes: yup.string().trim(),
});

export const NEW_CLIENT_VALUES = { name: '', phone: '', email: '', address: '', notes: '' };

export function toClientFormValues({ name, phone, email, notes, version }) {
  return { name, phone: phone ? formatPhone(phone) : '', email: email ?? '', notes, version };
}
