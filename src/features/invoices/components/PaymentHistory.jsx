import Banknote from 'lucide-react-native/icons/banknote';
import { useTimeZone } from '../../../app/useProfile';
import { MenuGroup, MenuRow, Section, Text } from '../../../design-system';
import { PaymentEntry } from '../../documents/components/PaymentEntry';
import { useSheetState } from '../../documents/hooks/useSheetState';
import { ReversePaymentSheet } from './ReversePaymentSheet';

function canReverse(payment) {
  return payment.kind === 'payment' && !payment.isReversed;
}

export function PaymentHistory({ payments }) {
  const timeZone = useTimeZone();
  const reversalSheet = useSheetState();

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
            detail={payment.note}
            onPress={canReverse(payment) ? () => reversalSheet.open(payment) : undefined}
          />
        ))}
      </MenuGroup>
      {payments.some(canReverse) && (
        <Text variant="footnote" color="textTertiary">
          Bounced or mistyped? Tap it to reverse it.
        </Text>
      )}
      {reversalSheet.subject && (
        <ReversePaymentSheet
          key={reversalSheet.key}
          payment={reversalSheet.subject}
          isOpen={reversalSheet.isOpen}
          onClose={reversalSheet.close}
        />
      )}
    </Section>
  );
}
