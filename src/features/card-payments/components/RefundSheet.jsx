import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useRefundPaymentMutation } from '../../../api/api';
import {
  Button,
  ChipGroup,
  Field,
  FormTextField,
  Sheet,
  showToast,
  Text,
} from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { useCloseConfirmation } from '../../../forms/useCloseConfirmation';
import { useSubmit } from '../../../forms/useSubmit';
import { formatCurrency, formatCurrencyInput } from '../../../lib/money';
import { formatPaymentTitle } from '../../documents/components/PaymentEntry';
import { refundSchema } from '../schemas';

const CREDIT_OPTIONS = [
  { value: true, label: 'No, credit it' },
  { value: false, label: 'Yes, bill it again' },
];

function getDefaultValues({ overpaid }, { refundable }) {
  return {
    amount: formatCurrencyInput(overpaid > 0 ? Math.min(overpaid, refundable) : refundable),
    reason: overpaid > 0 ? 'Overpayment' : '',
    isCredited: true,
  };
}

export function RefundSheet({ invoice, payment, isOpen, onClose }) {
  const [refundPayment] = useRefundPaymentMutation();
  const form = useForm({
    defaultValues: getDefaultValues(invoice, payment),
    resolver: yupResolver(refundSchema),
  });
  const { control } = form;
  const { field: isCredited } = useController({ control, name: 'isCredited' });
  const requestClose = useCloseConfirmation(form, onClose);
  const { submit, isSubmitting, submitError } = useSubmit(form, async (body) => {
    await refundPayment({ id: payment.id, body }).unwrap();
    showToast({ tone: 'success', message: `${formatCurrency(body.amount)} refunded` });
    onClose();
  });
  const isCard = payment.method === 'card';

  return (
    <Sheet
      title="Refund"
      subtitle={`${formatPaymentTitle(payment)} · up to ${formatCurrency(payment.refundable)}`}
      isOpen={isOpen}
      onClose={requestClose}
      footer={
        <>
          <SubmitErrorNotice error={submitError} onRetry={submit} />
          <Button
            label={isCard ? 'Refund to card' : 'Record refund'}
            variant="danger"
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="amount"
        label="Amount"
        prefix="$"
        inputMode="decimal"
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        hint="Only your team sees this"
      />
      {invoice.overpaid === 0 && (
        <Field label="Does the client still owe it?">
          <ChipGroup
            label="Does the client still owe it?"
            options={CREDIT_OPTIONS}
            value={isCredited.value}
            onChange={isCredited.onChange}
          />
        </Field>
      )}
      <Text variant="footnote" color="textSecondary">
        {isCard
          ? "It reaches the card in 5 to 10 business days. This can't be undone."
          : 'This records the refund. Pay the client back yourself.'}
      </Text>
    </Sheet>
  );
}
