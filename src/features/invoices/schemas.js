import * as yup from 'yup';
import { positiveMoneySchema, textSchema } from '../../forms/fieldSchemas';

/** The server compares the amount with the balance, because another payment may have arrived. */
export const paymentSchema = yup.object({
  amount: positiveMoneySchema,
  checkNo: textSchema,
  note: yup.string().trim(),
});

export const reversalSchema = yup.object({
  reason: textSchema.required('Enter a reason'),
});
