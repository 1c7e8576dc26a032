import { useNavigation } from '@react-navigation/native';
import { useTimeZone } from '../../../app/useProfile';
import { formatDate, formatRelativeDate } from '../../../lib/dates';
import { formatCurrency } from '../../../lib/money';
import { ROUTES } from '../../../navigation/routeNames';
import { DocumentRow } from '../../documents/components/DocumentRow';
import { getInvoiceStatus, isInvoiceUnpaid } from '../../documents/statuses';

function formatCaption(invoice, timeZone) {
  if (invoice.status === 'partial') return `${formatCurrency(invoice.balance)} left`;
  if (isInvoiceUnpaid(invoice) && invoice.dueDate) {
    return `Due ${formatDate(invoice.dueDate, timeZone)}`;
  }
  return formatRelativeDate(invoice.sentAt ?? invoice.createdAt, timeZone);
}

/** A card that opens the invoice. */
export function InvoiceRow({ invoice }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();

  return (
    <DocumentRow
      document={invoice}
      noun="Invoice"
      status={getInvoiceStatus(invoice, timeZone)}
      caption={formatCaption(invoice, timeZone)}
      onPress={() => navigation.navigate(ROUTES.InvoiceDetail, { invoiceId: invoice.id })}
    />
  );
}
