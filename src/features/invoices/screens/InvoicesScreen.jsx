import Receipt from 'lucide-react-native/icons/receipt';
import { useGetInvoiceCountsQuery } from '../../../api/api';
import { formatCurrency } from '../../../lib/money';
import { DocumentList } from '../../documents/components/DocumentList';
import { InvoiceRow } from '../components/InvoiceRow';
import { INVOICE_KIND } from '../invoiceKind';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'unpaid', label: 'Unpaid' },
  { value: 'overdue', label: 'Overdue' },
  { value: 'paid', label: 'Paid' },
  { value: 'overpaid', label: 'Overpaid' },
  { value: 'draft', label: 'Draft' },
  { value: 'void', label: 'Void' },
];

const EMPTY = {
  icon: Receipt,
  title: 'No invoices yet',
  message: 'Create one from an approved estimate, or start from scratch.',
};

function renderInvoice({ item }) {
  return <InvoiceRow invoice={item} />;
}

export function InvoicesScreen() {
  const { data: counts, refetch } = useGetInvoiceCountsQuery();
  return (
    <DocumentList
      kind={INVOICE_KIND}
      subtitle={counts && `${formatCurrency(counts.outstandingBalance)} outstanding`}
      filters={FILTERS}
      counts={counts}
      onRefreshCounts={refetch}
      empty={EMPTY}
      renderItem={renderInvoice}
    />
  );
}
