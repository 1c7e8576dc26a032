import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Wallet from 'lucide-react-native/icons/wallet';
import { View } from 'react-native';
import { MetricTile, useTheme } from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { formatCurrency } from '../../../lib/money';
import { formatCount } from '../../../lib/numbers';
import { ROUTES } from '../../../navigation/routeNames';

function describeUnpaidInvoices(count) {
  return count === 0 ? 'No unpaid invoices' : formatCount(count, 'unpaid invoice');
}

export function SummaryTiles({ dashboard }) {
  const navigation = useNavigation();
  const { spacing } = useTheme();
  return (
    <View style={{ flexDirection: 'row', gap: spacing.md }}>
      <MetricTile
        label="Outstanding"
        value={formatCurrency(dashboard.outstandingBalance)}
        caption={describeUnpaidInvoices(dashboard.unpaidInvoiceCount)}
        icon={Wallet}
        onPress={() => navigation.navigate(ROUTES.Invoices, { status: 'unpaid' })}
      />
      <MetricTile
        label="Jobs today"
        value={dashboard.todayJobCount}
        caption={formatDate(dashboard.today, undefined, 'EEEE, MMM d')}
        icon={CalendarCheck}
        tone="success"
        onPress={() => navigation.navigate(ROUTES.JobList, { filter: 'today' })}
      />
    </View>
  );
}
