import Receipt from 'lucide-react-native/icons/receipt';
import { api } from '../../../api/api';
import { useTimeZone } from '../../../app/useProfile';
import { formatDate } from '../../../lib/dates';
import { ROUTES } from '../../../navigation/routeNames';
import { DocumentRow } from '../../documents/components/DocumentRow';
import { getInvoiceStatus, isInvoiceUnpaid } from '../../documents/statuses';
import { DocumentList } from '../components/DocumentList';
import { formatAmountDue } from '../formatting';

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
              ? formatAmountDue(invoice, timeZone)
              : formatDate(invoice.sentAt, timeZone)
          }
          onPress={() => navigation.navigate(ROUTES.PortalInvoice, { invoiceId: invoice.id })}
        />
      )}
    />
  );
}
