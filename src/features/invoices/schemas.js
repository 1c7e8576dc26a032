import * as yup from 'yup';
import { moneySchema, textSchema } from '../../forms/fieldSchemas';

/** The server compares the amount with the balance, because another payment may have arrived. */
export const paymentSchema = yup.object({
  amount: moneySchema.moreThan(0, 'Enter more than $0').required('Enter an amount'),
  checkNo: textSchema,
  note: yup.string().trim(),
});

export const reversalSchema = yup.object({
  reason: textSchema.required('Enter a reason'),
});
