import Wallet from 'lucide-react-native/icons/wallet';
import { useGetInvoiceCountsQuery } from '../../../api/api';
import { Card, MenuRow, Notice, Text } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';

function describeUnpaidInvoices({ unpaid, overdue }) {
  if (unpaid === 0) return 'All paid up';
  return overdue > 0 ? `${overdue} overdue` : `${unpaid} unpaid`;
}

function selectTone({ unpaid, overdue }) {
  if (overdue > 0) return 'danger';
  return unpaid > 0 ? 'warning' : 'success';
}

/** Renders nothing until the client has been billed. */
export function ClientBalanceCard({ clientId, onPress }) {
  const { currentData: counts, error, refetch } = useGetInvoiceCountsQuery({ clientId });

  if (!counts && error) {
    return (
      <Notice
        tone="warning"
        title="Couldn't load the balance"
        message={error.message}
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  }
  if (!counts || counts.unpaid + counts.paid === 0) return null;

  return (
    <Card padded={false}>
      <MenuRow
        icon={Wallet}
        tone={selectTone(counts)}
        title="Outstanding"
        subtitle={describeUnpaidInvoices(counts)}
        trailing={
          <Text variant="heading" tabular>
            {formatCurrency(counts.outstandingBalance)}
          </Text>
        }
        onPress={onPress}
      />
    </Card>
  );
}
