import { useNavigation } from '@react-navigation/native';
import { useTimeZone } from '../../../app/useProfile';
import { Section } from '../../../design-system';
import { BarChartCard } from '../../../design-system/charts/BarChartCard';
import { formatDate } from '../../../lib/dates';
import { formatCurrency } from '../../../lib/money';
import { ROUTES } from '../../../navigation/routeNames';
import { formatCompactCurrency } from '../formatCompactCurrency';

export function RevenueCard({ dashboard: { revenue } }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const current = revenue[revenue.length - 1];
  const bars = revenue.map(({ month, amount }) => ({
    key: month,
    label: formatDate(month, timeZone, 'MMM'),
    value: amount,
    valueLabel: formatCompactCurrency(amount),
    accessibilityLabel: `${formatDate(month, timeZone, 'MMMM yyyy')}, ${formatCurrency(amount)}`,
    isHighlighted: month === current.month,
  }));

  function openPayments(month) {
    navigation.navigate(ROUTES.MonthlyPayments, { month });
  }

  return (
    <Section
      title="Revenue"
      action={{ label: 'Payments', onPress: () => openPayments(current.month) }}
    >
      <BarChartCard
        headline={formatCurrency(current.amount)}
        caption={`Collected in ${formatDate(current.month, timeZone, 'MMMM')} so far`}
        bars={bars}
        onPressBar={(bar) => openPayments(bar.key)}
      />
    </Section>
  );
}
