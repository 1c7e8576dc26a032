/**
 * yup schemas for text fields. A form holds what the user typed, and the schema converts it to
 * the API's value on submit. An empty field becomes null; add `.required(message)` to refuse it.
 */
import * as yup from 'yup';
import { parseCurrency, parsePercent, parseQuantity } from '../lib/numbers';
import { isValidPhone } from '../lib/phone';

const MAX_TAX_RATE = 25;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]{2,}$/;

export function createNumberSchema(parseText, invalidMessage) {
  return yup
    .number()
    .transform((value, input) => {
      if (typeof input !== 'string') return value;
      return input.trim() === '' ? null : (parseText(input) ?? NaN);
    })
    .nullable()
    .typeError(invalidMessage);
}

function createPercentSchema(maximum) {
  const rangeMessage = `Enter 0% to ${maximum}%`;
  return createNumberSchema(parsePercent, 'Enter a percentage such as 8.25')
    .min(0, rangeMessage)
    .max(maximum, rangeMessage);
}

/** Trimmed text. */
export const textSchema = yup
  .string()
  .transform((text) => text?.trim() || null)
  .nullable();

export const emailSchema = textSchema
  .lowercase()
  .matches(EMAIL_PATTERN, 'Enter a valid email address');

export const phoneSchema = textSchema.test(
  'phone',
  'Enter a valid phone number',
  (phone) => !phone || isValidPhone(phone),
);

/** "$1,200.50" becomes 120050 cents. */
export const moneySchema = createNumberSchema(
  parseCurrency,
  'Enter an amount such as 1,200.50',
).min(0, 'Enter $0 or more');

export const positiveMoneySchema = moneySchema
  .moreThan(0, 'Enter more than $0')
  .required('Enter an amount');

export const quantitySchema = createNumberSchema(
  parseQuantity,
  'Enter a number with up to 2 decimals',
).moreThan(0, 'Enter more than 0');

export const percentSchema = createPercentSchema(100);

export const taxRateSchema = createPercentSchema(MAX_TAX_RATE);
