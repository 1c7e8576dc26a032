import { yupResolver } from '@hookform/resolvers/yup';
import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import { useController, useForm } from 'react-hook-form';
import { useRecordPaymentMutation } from '../../../api/api';
import { Button, ChipGroup, FormTextField, Sheet, showToast } from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { useCloseConfirmation } from '../../../forms/useCloseConfirmation';
import { useSubmit } from '../../../forms/useSubmit';
import { formatCurrency, formatCurrencyInput } from '../../../lib/money';
import { paymentSchema } from '../schemas';

const METHODS = [
  { value: 'check', label: 'Check', icon: Landmark },
  { value: 'cash', label: 'Cash', icon: Banknote },
];

export function RecordPaymentSheet({ invoice, isOpen, onClose }) {
  const [recordPayment] = useRecordPaymentMutation();
  const form = useForm({
    defaultValues: {
      method: 'check',
      amount: formatCurrencyInput(invoice.dueNow),
      checkNo: '',
      note: '',
    },
    resolver: yupResolver(paymentSchema),
  });
  const { control } = form;
  const { field: method } = useController({ control, name: 'method' });
  const requestClose = useCloseConfirmation(form, onClose);
  const { submit, isSubmitting, submitError } = useSubmit(form, async (body) => {
    await recordPayment({ id: invoice.id, body }).unwrap();
    showToast({ tone: 'success', message: `${formatCurrency(body.amount)} recorded` });
    onClose();
  });

  return (
    <Sheet
      title="Record payment"
      subtitle={`Invoice #${invoice.number} · ${formatCurrency(invoice.balance)} balance`}
      isOpen={isOpen}
      onClose={requestClose}
      footer={
        <>
          <SubmitErrorNotice error={submitError} onRetry={submit} />
          <Button label="Save payment" loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <ChipGroup label="Method" options={METHODS} value={method.value} onChange={method.onChange} />
      <FormTextField
        control={control}
        name="amount"
        label="Amount"
        prefix="$"
        inputMode="decimal"
        selectTextOnFocus
      />
      {method.value === 'check' && (
        <FormTextField
          control={control}
          name="checkNo"
          label="Check number"
          optional
          inputMode="numeric"
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label="Note"
        optional
        hint="Only your team sees this"
      />
    </Sheet>
  );
}
