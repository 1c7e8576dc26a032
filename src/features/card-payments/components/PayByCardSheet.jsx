import { yupResolver } from '@hookform/resolvers/yup';
import Lock from 'lucide-react-native/icons/lock';
import { useController, useForm } from 'react-hook-form';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { useCreatePortalCheckoutMutation } from '../../../api/api';
import { Button, ChipGroup, FormTextField, Sheet, Text } from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { useSubmit } from '../../../forms/useSubmit';
import { formatCurrency, formatCurrencyInput } from '../../../lib/money';
import { checkoutSchema } from '../schemas';

function getAmountOptions({ isDepositOutstanding, dueNow, balance }) {
  return [
    isDepositOutstanding &&
      dueNow < balance && { value: formatCurrencyInput(dueNow), label: 'Deposit' },
    { value: formatCurrencyInput(balance), label: 'Full balance' },
  ].filter(Boolean);
}

export function PayByCardSheet({ invoice, isOpen, onClose }) {
  const { browser } = useAdapters();
  const [createCheckout] = useCreatePortalCheckoutMutation();
  const form = useForm({
    defaultValues: { amount: formatCurrencyInput(invoice.dueNow) },
    resolver: yupResolver(checkoutSchema),
  });
  const { field: amount } = useController({ control: form.control, name: 'amount' });
  const { submit, isSubmitting, submitError } = useSubmit(form, async (body) => {
    const checkout = await createCheckout({ id: invoice.id, body }).unwrap();
    // Any other status is an earlier checkout that the client has already submitted.
    if (checkout.status === 'open') await browser.openPage(checkout.url);
    onClose();
  });
  const options = getAmountOptions(invoice);

  return (
    <Sheet
      title="Pay by card"
      subtitle={`Invoice #${invoice.number} · ${formatCurrency(invoice.balance)} balance`}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <>
          <SubmitErrorNotice error={submitError} onRetry={submit} />
          <Button label="Continue to payment" icon={Lock} loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      {options.length > 1 && (
        <ChipGroup
          label="What to pay"
          options={options}
          value={amount.value}
          onChange={amount.onChange}
        />
      )}
      <FormTextField
        control={form.control}
        name="amount"
        label="Amount"
        prefix="$"
        inputMode="decimal"
        hint="Enter less to pay part of it."
        selectTextOnFocus
      />
      <Text variant="footnote" color="textSecondary">
        {`You enter your card on Stripe's secure page. ${invoice.company.name} never sees its number.`}
      </Text>
    </Sheet>
  );
}
