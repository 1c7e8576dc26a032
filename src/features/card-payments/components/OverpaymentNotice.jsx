import { Notice, useSheetState } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { useIsAdmin } from '../../settings/hooks/useIsAdmin';
import { RefundSheet } from './RefundSheet';

/** `payments` are newest first, so the refund goes to the card payment that landed last. */
export function OverpaymentNotice({ invoice, payments }) {
  const isAdmin = useIsAdmin();
  const refundSheet = useSheetState();
  const payment = payments.find(({ method, refundable }) => method === 'card' && refundable > 0);

  return (
    <>
      {invoice.overpaid > 0 && (
        <Notice
          tone="warning"
          title={`Overpaid by ${formatCurrency(invoice.overpaid)}`}
          message={`The client paid more than they owe.${isAdmin ? '' : ' An admin can refund it.'}`}
          action={
            isAdmin && payment && { label: 'Refund it', onPress: () => refundSheet.open(payment) }
          }
        />
      )}
      {refundSheet.subject && (
        <RefundSheet
          key={refundSheet.key}
          invoice={invoice}
          payment={refundSheet.subject}
          isOpen={refundSheet.isOpen}
          onClose={refundSheet.close}
        />
      )}
    </>
  );
}
