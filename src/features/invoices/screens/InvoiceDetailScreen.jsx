import { useGetInvoiceQuery, useListInvoicePaymentsQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { Screen, ScreenHeader } from '../../../design-system';
import { combineQueries, MAX_PAGE_SIZE } from '../../documents/combineQueries';
import { InvoiceDetail } from '../components/InvoiceDetail';

export function InvoiceDetailScreen({ navigation, route }) {
  const { invoiceId } = route.params;
  const query = combineQueries({
    invoice: useGetInvoiceQuery({ id: invoiceId }),
    payments: useListInvoicePaymentsQuery({ id: invoiceId, limit: MAX_PAGE_SIZE }),
  });
  const loadedInvoice = query.currentData?.invoice;

  return (
    <Screen>
      <ScreenHeader
        title={loadedInvoice ? `Invoice #${loadedInvoice.number}` : 'Invoice'}
        subtitle={loadedInvoice?.client.name}
        onBack={navigation.goBack}
      />
      <QueryView query={query}>
        {({ invoice, payments }) => (
          <InvoiceDetail invoice={invoice} payments={payments.items} onRefresh={query.refetch} />
        )}
      </QueryView>
    </Screen>
  );
}
