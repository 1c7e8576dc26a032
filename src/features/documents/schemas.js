import * as yup from 'yup';
import {
  moneySchema,
  percentSchema,
  quantitySchema,
  taxRateSchema,
  textSchema,
} from '../../forms/fieldSchemas';

export const lineItemSchema = yup.object({
  description: textSchema.required('Enter a description'),
  qty: quantitySchema.required('Enter a quantity'),
  unitPrice: moneySchema.required('Enter a price'),
  unit: yup.string().trim(),
});

export const DISCOUNT_SCHEMAS = { percent: percentSchema, amount: moneySchema };

export const documentSchema = yup.object({
  clientId: yup.string().required('A client is required'),
  discount: yup.mixed().when('discountType', ([discountType]) => DISCOUNT_SCHEMAS[discountType]),
  taxRate: taxRateSchema.required('Enter a rate, or 0'),
  depositPct: percentSchema,
  notes: yup.string().trim(),
});
