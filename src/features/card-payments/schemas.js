import * as yup from 'yup';
import { positiveMoneySchema, textSchema } from '../../forms/fieldSchemas';

// The server checks the limits, because another payment or refund may have arrived.
export const checkoutSchema = yup.object({ amount: positiveMoneySchema });

export const refundSchema = yup.object({
  amount: positiveMoneySchema,
  reason: textSchema.required('Enter a reason'),
  isCredited: yup.boolean(),
});
