import * as yup from 'yup';
import { emailSchema } from '../../forms/fieldSchemas';

export const CODE_LENGTH = 6;

export const emailFormSchema = yup.object({
  email: emailSchema.required('Enter your email address'),
});

export const codeFormSchema = yup.object({
  code: yup.string().length(CODE_LENGTH, 'Enter the six-digit code'),
});

/** Keeps the digits of typed or pasted text such as "123 456". */
export function extractCode(text) {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
