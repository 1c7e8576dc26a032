import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useReversePaymentMutation } from '../../../api/api';
import { Button, FormTextField, Sheet, showToast, Text } from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { useCloseConfirmation } from '../../../forms/useCloseConfirmation';
import { useSubmit } from '../../../forms/useSubmit';
import { formatCurrency } from '../../../lib/money';
import { formatPaymentTitle } from '../../documents/components/PaymentEntry';
import { reversalSchema } from '../schemas';

export function ReversePaymentSheet({ payment, isOpen, onClose }) {
  const [reversePayment] = useReversePaymentMutation();
  const form = useForm({ defaultValues: { reason: '' }, resolver: yupResolver(reversalSchema) });
  const requestClose = useCloseConfirmation(form, onClose);
  const { submit, isSubmitting, submitError } = useSubmit(form, async (body) => {
    await reversePayment({ id: payment.id, body }).unwrap();
    showToast({ tone: 'success', message: 'Payment reversed' });
    onClose();
  });
  const amount = formatCurrency(payment.amount);

  return (
    <Sheet
      title="Reverse payment"
      subtitle={`${formatPaymentTitle(payment)} · ${amount}`}
      isOpen={isOpen}
      onClose={requestClose}
      footer={
        <>
          <SubmitErrorNotice error={submitError} onRetry={submit} />
          <Button
            label={`Reverse ${amount}`}
            variant="danger"
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <Text color="textSecondary">
        {`${amount} goes back on the balance. The payment stays in the history, and no money is sent.`}
      </Text>
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Check bounced"
      />
    </Sheet>
  );
}
