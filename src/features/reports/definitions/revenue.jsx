import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { api } from '../../../api/api';
import { MenuGroup, MenuRow, Section } from '../../../design-system';
import { BarChartCard } from '../../../design-system/charts/BarChartCard';
import { DonutChartCard } from '../../../design-system/charts/DonutChartCard';
import { formatDate } from '../../../lib/dates';
import { formatCurrency } from '../../../lib/money';
import { formatCompactCurrency } from '../../dashboard/formatCompactCurrency';
import { PaymentRow } from '../../invoices/components/PaymentRow';
import { BreakdownCard } from '../components/BreakdownCard';
import { DEFAULT_PRESET } from '../ranges';

const METHODS = [
  { key: 'card', label: 'Card', color: 'primary' },
  { key: 'check', label: 'Check', color: 'info' },
  { key: 'cash', label: 'Cash', color: 'warningFill' },
];
const RETURNED_TITLE = 'Refunds and reversals';
const NET_CAPTION = 'Collected, after refunds and reversals';
// More months than this leave no room for an amount above each bar, or a label under each.
const MAX_LABELLED_BAR_COUNT = 6;
const MAX_YEAR_LABEL_COUNT = 4;

function formatMonth(month, pattern = 'MMMM yyyy') {
  return formatDate(month.fromDate, undefined, pattern);
}

function createBars(months) {
  const spansYears = months.length > 12;
  const labelStep = Math.ceil(
    months.length / (spansYears ? MAX_YEAR_LABEL_COUNT : MAX_LABELLED_BAR_COUNT),
  );
  return months.map((month, index) => {
    const isLabelled = index % labelStep === Math.floor(labelStep / 2);
    return {
      key: month.fromDate,
      month,
      label: isLabelled ? formatMonth(month, spansYears ? 'MMM ’yy' : 'MMM') : undefined,
      value: month.amount,
      valueLabel: labelStep === 1 ? formatCompactCurrency(month.amount) : undefined,
      accessibilityLabel: `${formatMonth(month)}, ${formatCurrency(month.amount)}`,
    };
  });
}

function RevenueFigures({ report: { rows, total }, openRecords }) {
  function openMonth(month, title = formatMonth(month), filters = {}) {
    openRecords(title, filters, { fromDate: month.fromDate, toDate: month.toDate });
  }

  return (
    <>
      <BarChartCard
        headline={formatCurrency(total.amount)}
        caption={NET_CAPTION}
        bars={createBars(rows)}
        formatTick={rows.length > MAX_LABELLED_BAR_COUNT ? formatCompactCurrency : undefined}
        onPressHeadline={() => openRecords('Payments')}
        onPressBar={(bar) => openMonth(bar.month)}
      />
      <Section title="By method">
        <DonutChartCard
          headline={formatCompactCurrency(total.amount)}
          caption="Collected"
          slices={METHODS.map((method) => ({
            ...method,
            value: total[method.key],
            valueLabel: formatCurrency(total[method.key]),
          }))}
          onPressHeadline={() => openRecords('Payments')}
          onPressSlice={({ key, label }) => openRecords(`${label} payments`, { method: key })}
        />
        {total.returned !== 0 && (
          <MenuGroup>
            <MenuRow
              icon={Undo2}
              tone="neutral"
              title={RETURNED_TITLE}
              subtitle="Already taken off"
              value={formatCurrency(total.returned)}
              emphasized
              onPress={() => openRecords(RETURNED_TITLE, { isReturned: true })}
            />
          </MenuGroup>
        )}
      </Section>
      <Section title="By month">
        {rows
          .filter((month) => month.entryCount > 0)
          .reverse()
          .map((month) => (
            <BreakdownCard
              key={month.fromDate}
              title={formatMonth(month)}
              value={formatCurrency(month.amount)}
              onPress={() => openMonth(month)}
              figures={METHODS.map(({ key, label }) => ({
                label,
                value: formatCurrency(month[key]),
                onPress: () => openMonth(month, `${label} payments`, { method: key }),
              }))}
            />
          ))}
      </Section>
    </>
  );
}

function summarizeRecords({ total }, { method, isReturned }) {
  return isReturned
    ? { headline: formatCurrency(total.returned), caption: 'Refunded or reversed' }
    : { headline: formatCurrency(total[method ?? 'amount']), caption: NET_CAPTION };
}

export const revenueReport = {
  title: 'Revenue',
  subtitle: 'Collected by month and method',
  icon: Wallet,
  tone: 'primary',
  basis:
    'A payment counts on the day it was received, with its sales tax. A refund or reversal counts on the day it was made.',
  defaultPreset: DEFAULT_PRESET,
  endpoint: api.endpoints.getRevenueReport,
  recordsEndpoint: api.endpoints.listRevenueRecords,
  hasRecords: ({ total }) => total.entryCount > 0,
  empty: {
    title: 'No payments',
    message: 'Payments appear here when clients pay or you record cash or a check.',
  },
  Figures: RevenueFigures,
  renderRecord: (payment) => <PaymentRow payment={payment} showClient />,
  summarizeRecords,
};
