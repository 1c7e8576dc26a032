import Percent from 'lucide-react-native/icons/percent';
import Receipt from 'lucide-react-native/icons/receipt';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { api } from '../../../api/api';
import { useTimeZone } from '../../../app/useProfile';
import { Section } from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { formatCurrency } from '../../../lib/money';
import { formatCount, formatPercent } from '../../../lib/numbers';
import { ROUTES } from '../../../navigation/routeNames';
import { BreakdownCard } from '../components/BreakdownCard';
import { RecordCard } from '../components/RecordCard';
import { TileRow } from '../components/TileRow';
import { DEFAULT_PRESET } from '../ranges';

const AMOUNT_LABELS = {
  tax: 'Sales tax',
  taxableSales: 'Taxable sales',
  nonTaxableSales: 'Non-taxable sales',
};
const NO_ENTRIES = { tax: 0, taxableSales: 0, nonTaxableSales: 0, invoiceCount: 0, creditCount: 0 };

function describeEntries({ invoiceCount, creditCount }) {
  const invoices = formatCount(invoiceCount, 'invoice');
  return creditCount > 0 ? `${invoices}, ${formatCount(creditCount, 'credit')}` : invoices;
}

function SalesTaxFigures({ report: { rows, total }, openRecords }) {
  const maxTax = Math.max(...rows.map((row) => row.tax));

  function openAmount(amountName, taxRate) {
    const rateSuffix = taxRate === undefined ? '' : ` at ${formatPercent(taxRate)}`;
    openRecords(`${AMOUNT_LABELS[amountName]}${rateSuffix}`, { taxRate, amountName });
  }

  return (
    <>
      <TileRow
        tiles={[
          {
            icon: Percent,
            label: AMOUNT_LABELS.tax,
            value: formatCurrency(total.tax),
            onPress: () => openAmount('tax'),
          },
          {
            icon: Receipt,
            tone: 'info',
            label: AMOUNT_LABELS.taxableSales,
            value: formatCurrency(total.taxableSales),
            onPress: () => openAmount('taxableSales'),
          },
        ]}
      />
      <Section title="By rate">
        {rows.map((row) => (
          <BreakdownCard
            key={row.taxRate}
            title={`${formatPercent(row.taxRate)} rate`}
            subtitle={describeEntries(row)}
            value={formatCurrency(row.tax)}
            meter={rows.length > 1 ? { value: row.tax, max: maxTax } : undefined}
            onPress={() => openAmount('tax', row.taxRate)}
            figures={['taxableSales', 'nonTaxableSales'].map((amountName) => ({
              label: AMOUNT_LABELS[amountName],
              value: formatCurrency(row[amountName]),
              onPress: () => openAmount(amountName, row.taxRate),
            }))}
          />
        ))}
      </Section>
    </>
  );
}

function TaxEntryCard({ entry, amountName }) {
  const timeZone = useTimeZone();
  return (
    <RecordCard
      icon={entry.isCredit ? Undo2 : Receipt}
      tone={entry.isCredit ? 'neutral' : 'primary'}
      title={entry.clientName}
      subtitle={`${entry.isCredit ? 'Credit on' : 'Invoice'} #${entry.invoiceNumber} · ${formatPercent(entry.taxRate)}`}
      value={formatCurrency(entry[amountName])}
      caption={formatDate(entry.at, timeZone)}
      routeName={ROUTES.InvoiceDetail}
      params={{ invoiceId: entry.invoiceId }}
    />
  );
}

function summarizeRecords({ rows, total }, { taxRate, amountName }) {
  const rateFigures = rows.find((row) => row.taxRate === taxRate) ?? NO_ENTRIES;
  const figures = taxRate === undefined ? total : rateFigures;
  return { headline: formatCurrency(figures[amountName]), caption: describeEntries(figures) };
}

export const salesTaxReport = {
  title: 'Sales tax',
  subtitle: 'Tax billed, by rate',
  icon: Percent,
  tone: 'info',
  basis:
    'An invoice counts on the day it was issued, paid or not. A refund’s credit takes off its share of the tax on the day of the refund. Drafts and void invoices are left out.',
  defaultPreset: DEFAULT_PRESET,
  endpoint: api.endpoints.getSalesTaxReport,
  recordsEndpoint: api.endpoints.listSalesTaxRecords,
  hasRecords: ({ rows }) => rows.length > 0,
  empty: { title: 'No invoices', message: 'Sales tax appears here when you send an invoice.' },
  Figures: SalesTaxFigures,
  renderRecord: (entry, { amountName }) => <TaxEntryCard entry={entry} amountName={amountName} />,
  summarizeRecords,
};
