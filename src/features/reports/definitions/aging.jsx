import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Receipt from 'lucide-react-native/icons/receipt';
import { api } from '../../../api/api';
import { useTimeZone } from '../../../app/useProfile';
import { MenuGroup, MenuRow, Section } from '../../../design-system';
import { BarChartCard } from '../../../design-system/charts/BarChartCard';
import { formatDate } from '../../../lib/dates';
import { formatCurrency } from '../../../lib/money';
import { formatCount } from '../../../lib/numbers';
import { ROUTES } from '../../../navigation/routeNames';
import { formatCompactCurrency } from '../../dashboard/formatCompactCurrency';
import { countOverdueDays } from '../../documents/statuses';
import { RecordCard } from '../components/RecordCard';
import { ALL_TIME_PRESET } from '../ranges';

const BUCKETS = {
  current: { title: 'Not due yet', label: 'Not due', color: 'primary' },
  days_1_to_30: { title: '1 to 30 days late', label: '1–30', color: 'warningFill' },
  days_31_to_60: { title: '31 to 60 days late', label: '31–60', color: 'warningFill' },
  days_61_to_90: { title: '61 to 90 days late', label: '61–90', color: 'danger' },
  over_90_days: { title: 'Over 90 days late', label: '91+', color: 'danger' },
};

function describeBalance({ balance, invoiceCount }) {
  return {
    headline: formatCurrency(balance),
    caption: `Owed on ${formatCount(invoiceCount, 'invoice')}`,
  };
}

function AgingFigures({ report: { rows, total, overdue }, openRecords }) {
  const { headline, caption } = describeBalance(total);

  function openBucket(bucket) {
    openRecords(BUCKETS[bucket].title, { bucket });
  }

  return (
    <>
      <BarChartCard
        headline={headline}
        caption={`${caption}, by days late`}
        bars={rows.map(({ bucket, balance }) => ({
          ...BUCKETS[bucket],
          key: bucket,
          value: balance,
          valueLabel: formatCompactCurrency(balance),
          accessibilityLabel: `${BUCKETS[bucket].title}, ${formatCurrency(balance)}`,
        }))}
        onPressHeadline={() => openRecords('Unpaid invoices')}
        onPressBar={(bar) => openBucket(bar.key)}
      />
      {overdue.invoiceCount > 0 && (
        <MenuGroup>
          <MenuRow
            icon={ClockAlert}
            tone="danger"
            title="Overdue"
            subtitle={formatCount(overdue.invoiceCount, 'invoice')}
            value={formatCurrency(overdue.balance)}
            emphasized
            onPress={() => openRecords('Overdue', { bucket: 'overdue' })}
          />
        </MenuGroup>
      )}
      <Section title="By age">
        <MenuGroup>
          {rows.map(({ bucket, balance, invoiceCount }) => (
            <MenuRow
              key={bucket}
              title={BUCKETS[bucket].title}
              subtitle={formatCount(invoiceCount, 'invoice')}
              value={formatCurrency(balance)}
              emphasized
              onPress={() => openBucket(bucket)}
            />
          ))}
        </MenuGroup>
      </Section>
    </>
  );
}

function describeDueDate(invoice, overdueDayCount) {
  if (overdueDayCount > 0) return `${formatCount(overdueDayCount, 'day')} late`;
  return invoice.dueDate ? `Due ${formatDate(invoice.dueDate)}` : 'No due date';
}

function UnpaidInvoiceCard({ invoice }) {
  const overdueDayCount = countOverdueDays(invoice, useTimeZone());
  return (
    <RecordCard
      icon={Receipt}
      tone={overdueDayCount > 0 ? 'danger' : 'primary'}
      title={invoice.client.name}
      subtitle={`Invoice #${invoice.number}`}
      value={formatCurrency(invoice.balance)}
      caption={describeDueDate(invoice, overdueDayCount)}
      routeName={ROUTES.InvoiceDetail}
      params={{ invoiceId: invoice.id }}
    />
  );
}

function summarizeRecords({ rows, total, overdue }, { bucket }) {
  if (bucket === 'overdue') return describeBalance(overdue);
  return describeBalance(bucket ? rows.find((row) => row.bucket === bucket) : total);
}

export const agingReport = {
  title: 'Unpaid invoices',
  subtitle: 'What clients owe, by how late it is',
  icon: Hourglass,
  tone: 'warning',
  basis:
    'Today’s balances of the invoices issued in these dates, by days past the due date. Drafts and void invoices are left out.',
  defaultPreset: ALL_TIME_PRESET,
  endpoint: api.endpoints.getAgingReport,
  recordsEndpoint: api.endpoints.listAgingRecords,
  hasRecords: ({ total }) => total.invoiceCount > 0,
  empty: {
    title: 'No unpaid invoices',
    message: 'Invoices appear here from when you send them until they are paid.',
  },
  Figures: AgingFigures,
  renderRecord: (invoice) => <UnpaidInvoiceCard invoice={invoice} />,
  summarizeRecords,
};
