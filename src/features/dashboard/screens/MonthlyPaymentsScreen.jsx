import Wallet from 'lucide-react-native/icons/wallet';
import { api, useGetDashboardQuery } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useTimeZone } from '../../../app/useProfile';
import { PagedList, Screen, ScreenHeader } from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { formatCurrency } from '../../../lib/money';
import { PaymentRow } from '../../invoices/components/PaymentRow';

const EMPTY = {
  icon: Wallet,
  title: 'No payments in this month',
  message: 'Payments appear here when you record them on an invoice.',
};

export function MonthlyPaymentsScreen({ navigation, route }) {
  const { month } = route.params;
  const timeZone = useTimeZone();
  const payments = usePagedQuery(api.endpoints.listPayments, { month });
  const revenue = useGetDashboardQuery().data?.revenue.find((entry) => entry.month === month);

  return (
    <Screen>
      <ScreenHeader
        title={formatDate(month, timeZone, 'MMMM yyyy')}
        subtitle={revenue && `${formatCurrency(revenue.amount)} collected`}
        large
        onBack={navigation.goBack}
      />
      <PagedList
        {...payments}
        empty={EMPTY}
        renderItem={({ item }) => <PaymentRow payment={item} showClient />}
      />
    </Screen>
  );
}
