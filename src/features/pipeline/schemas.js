import * as yup from 'yup';
import { emailSchema, moneySchema, phoneSchema, textSchema } from '../../forms/fieldSchemas';
import { formatCurrencyInput } from '../../lib/money';

export const leadSchema = yup.object({
  name: textSchema.required('Enter a name'),
  phone: phoneSchema.test(
    'contact',
    'Enter a phone number or an email address',
    (phone, { parent }) => Boolean(phone || parent.email),
  ),
  email: emailSchema,
  address: textSchema,
});

export const NEW_LEAD_VALUES = { name: '', phone: '', email: '', address: '', leadSource: null };

export const lostReasonSchema = yup.object({
  lostReason: textSchema.required('Say why this lead was lost'),
});

export const opportunitySchema = yup.object({
  value: moneySchema.transform((cents) => cents ?? 0),
  notes: yup.string().trim(),
});

export function toOpportunityFormValues({
  value,
  propertyId,
  leadSource,
  ownerId,
  notes,
  version,
}) {
  const valueText = value > 0 ? formatCurrencyInput(value) : '';
  return { value: valueText, propertyId, leadSource, ownerId, notes, version };
}
