import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import { Badge, createThemedStyles, MenuRow, Text } from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { formatCurrency } from '../../../lib/money';

const METHODS = {
  cash: { label: 'Cash', icon: Banknote },
  check: { label: 'Check', icon: Landmark },
  card: { label: 'Card', icon: CreditCard },
};

const KIND_SUFFIXES = {
  payment: '',
  reversal: ' reversal',
  refund: ' refund',
  failed_refund: ' refund returned',
};

/** "Cash", "Visa ending in 4242", "Check #1042" or "Check #1042 reversal" */
export function formatPaymentTitle({ method, checkNo, cardLabel, kind }) {
  const checkSuffix = checkNo ? ` #${checkNo.replace(/^#/, '')}` : '';
  return `${cardLabel ?? METHODS[method].label}${checkSuffix}${KIND_SUFFIXES[kind]}`;
}

/** A row for a `MenuGroup`. `payer` replaces the method as the title; `detail` follows the date. */
export function PaymentEntry({ payment, timeZone, payer, detail, note, onPress }) {
  const styles = useStyles();
  const isOutgoing = payment.amount < 0;
  const isReceived = !isOutgoing && !payment.isReversed;
  const paymentTitle = formatPaymentTitle(payment);
  const subtitleParts = [
    payer && paymentTitle,
    formatDate(payment.at, timeZone),
    payment.isDeposit && 'Deposit',
    detail,
  ];

  return (
    <MenuRow
      title={payer ?? paymentTitle}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      note={note}
      icon={isOutgoing ? Undo2 : METHODS[payment.method].icon}
      tone={isReceived ? 'success' : 'neutral'}
      onPress={onPress}
      trailing={
        <View style={styles.amount}>
          <Text variant="bodyStrong" color={isReceived ? 'text' : 'textSecondary'} tabular>
            {formatCurrency(payment.amount)}
          </Text>
          {payment.isReversed && <Badge label="Reversed" />}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(() => ({
  amount: { alignItems: 'flex-end', gap: 2 },
}));
