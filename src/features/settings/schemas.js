import * as yup from 'yup';
import {
  emailSchema,
  moneySchema,
  percentSchema,
  phoneSchema,
  taxRateSchema,
  textSchema,
} from '../../forms/fieldSchemas';

const MAX_DUE_DAYS = 365;
const DUE_DAYS_MESSAGE = `Enter 0 to ${MAX_DUE_DAYS} days`;
const URL_SCHEME_PATTERN = /^[a-z]+:\/\//i;

const nameSchema = textSchema.required('Enter a name');
/** For API fields that take an empty string but not null. */
const blankableTextSchema = yup.string().trim();

export const companyProfileSchema = yup.object({
  name: nameSchema,
  phone: phoneSchema,
  email: emailSchema,
  address: blankableTextSchema,
});

export const billingSchema = yup.object({
  defaultTaxRate: taxRateSchema.required('Enter a rate, or 0 for no tax'),
  defaultDepositPct: percentSchema.required('Enter a percentage, or 0 for no deposit'),
  invoiceDueDays: yup
    .number()
    .typeError(DUE_DAYS_MESSAGE)
    .integer(DUE_DAYS_MESSAGE)
    .min(0, DUE_DAYS_MESSAGE)
    .max(MAX_DUE_DAYS, DUE_DAYS_MESSAGE),
  paymentInstructions: blankableTextSchema,
});

export const termsSchema = yup.object({ terms: blankableTextSchema });

export const reviewLinkSchema = yup.object({
  reviewUrl: textSchema
    .transform((url) => (url && !URL_SCHEME_PATTERN.test(url) ? `https://${url}` : url))
    .url('Enter a web address such as g.page/r/your-company/review'),
});

/** A blank `taxRate` becomes null, which means the company's default. 0 is a rate. */
export const projectTypeSchema = yup.object({ name: nameSchema, taxRate: taxRateSchema });

export const productSchema = yup.object({
  name: nameSchema,
  unitPrice: moneySchema.required('Enter a price'),
  renewalPrice: moneySchema,
  unit: textSchema.required('Enter a unit'),
});

export const memberSchema = yup.object({
  name: nameSchema,
  email: emailSchema.required('Enter their email address'),
});
