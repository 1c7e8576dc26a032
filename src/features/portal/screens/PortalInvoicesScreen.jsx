import Receipt from 'lucide-react-native/icons/receipt';
import { api } from '../../../api/api';
import { useTimeZone } from '../../../app/useProfile';
import { formatDate } from '../../../lib/dates';
import { formatCurrency } from '../../../lib/money';
import { ROUTES } from '../../../navigation/routeNames';
import { DocumentRow } from '../../documents/components/DocumentRow';
import { getInvoiceStatus, isDueAfterInstall, isInvoiceUnpaid } from '../../documents/statuses';
import { DocumentList } from '../components/DocumentList';

const EMPTY = {
  icon: Receipt,
  title: 'No invoices yet',
  message: 'Your invoices and payments will appear here.',
};

export function PortalInvoicesScreen({ navigation }) {
  const timeZone = useTimeZone();
  return (
    <DocumentList
      title="Invoices"
      endpoint={api.endpoints.listPortalInvoices}
      empty={EMPTY}
      renderDocument={(invoice) => (
        <DocumentRow
          document={invoice}
          noun="Invoice"
          showsClient={false}
          status={getInvoiceStatus(invoice, timeZone)}
          caption={
            isInvoiceUnpaid(invoice)
              ? `${formatCurrency(invoice.dueNow)} ${isDueAfterInstall(invoice) ? 'after install' : 'due now'}`
              : formatDate(invoice.sentAt, timeZone)
          }
          onPress={() => navigation.navigate(ROUTES.PortalInvoice, { invoiceId: invoice.id })}
        />
      )}
    />
  );
}
