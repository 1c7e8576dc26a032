import Clock from 'lucide-react-native/icons/clock';
import { Notice } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { isInvoiceUnpaid } from '../../documents/statuses';

/** Tells the client the outcome of their latest `checkout`, if the invoice does not. */
export function CheckoutNotice({ invoice, checkout }) {
  if (!checkout) return null;
  const amount = formatCurrency(checkout.amount);

  if (checkout.status === 'processing') {
    return (
      <Notice
        icon={Clock}
        title={`Confirming your ${amount} payment`}
        message="There's no need to pay again. This page updates when your bank confirms it."
      />
    );
  }
  if (!isInvoiceUnpaid(invoice)) return null;
  if (checkout.status === 'succeeded') {
    return (
      <Notice
        tone="success"
        title={`${amount} paid`}
        message="Thank you. Your receipt is in the payment history."
      />
    );
  }
  if (!checkout.failureReason) return null;
  return (
    <Notice
      tone="danger"
      title="Your payment didn't go through"
      message={`${checkout.failureReason} You haven't been charged.`}
    />
  );
}
