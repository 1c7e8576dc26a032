import Banknote from 'lucide-react-native/icons/banknote';
import { useTimeZone } from '../../../app/useProfile';
import {
  ActionSheet,
  MenuGroup,
  MenuRow,
  Section,
  Text,
  useSheetState,
} from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { RefundSheet } from '../../card-payments/components/RefundSheet';
import { formatPaymentTitle, PaymentEntry } from '../../documents/components/PaymentEntry';
import { usePaymentActions } from '../hooks/usePaymentActions';
import { ReversePaymentSheet } from './ReversePaymentSheet';

function hasActions(payment) {
  return payment.hasReceipt && !payment.isReversed;
}

export function PaymentHistory({ invoice, payments }) {
  const timeZone = useTimeZone();
  const actionSheet = useSheetState();
  const { getActions, refundSheet, reversalSheet } = usePaymentActions(invoice);
  const selectedPayment = actionSheet.subject;

  return (
    <Section title="Payments">
      <MenuGroup>
        {payments.length === 0 && (
          <MenuRow
            icon={Banknote}
            tone="neutral"
            title="No payments yet"
            subtitle="Record cash or a check when it arrives"
          />
        )}
        {payments.map((payment) => (
          <PaymentEntry
            key={payment.id}
            payment={payment}
            timeZone={timeZone}
            note={payment.note}
            onPress={hasActions(payment) ? () => actionSheet.open(payment) : undefined}
          />
        ))}
      </MenuGroup>
      {payments.some(hasActions) && (
        <Text variant="footnote" color="textTertiary">
          Tap a payment for its receipt, or to refund or reverse it.
        </Text>
      )}
      {selectedPayment && (
        <ActionSheet
          title={formatPaymentTitle(selectedPayment)}
          subtitle={formatCurrency(selectedPayment.amount)}
          actions={getActions(selectedPayment)}
          isOpen={actionSheet.isOpen}
          onClose={actionSheet.close}
        />
      )}
      {refundSheet.subject && (
        <RefundSheet
          key={`refund-${refundSheet.key}`}
          invoice={invoice}
          payment={refundSheet.subject}
          isOpen={refundSheet.isOpen}
          onClose={refundSheet.close}
        />
      )}
      {reversalSheet.subject && (
        <ReversePaymentSheet
          key={`reversal-${reversalSheet.key}`}
          payment={reversalSheet.subject}
          isOpen={reversalSheet.isOpen}
          onClose={reversalSheet.close}
        />
      )}
    </Section>
  );
}
