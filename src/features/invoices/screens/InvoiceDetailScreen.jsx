import { api, useGetInvoiceQuery } from '../../../api/api';
import { combineQueries } from '../../../api/combineQueries';
import { useFullList } from '../../../api/useFullList';
import { QueryView } from '../../../api/QueryView';
import { HeroSkeleton, Screen, ScreenHeader } from '../../../design-system';
import { InvoiceDetail } from '../components/InvoiceDetail';

export function InvoiceDetailScreen({ navigation, route }) {
  const { invoiceId } = route.params;
  const query = combineQueries({
    invoice: useGetInvoiceQuery({ id: invoiceId }),
    payments: useFullList(api.endpoints.listInvoicePayments, { id: invoiceId }),
  });
  const loadedInvoice = query.currentData?.invoice;

  return (
    <Screen>
      <ScreenHeader
        title={loadedInvoice ? `Invoice #${loadedInvoice.number}` : 'Invoice'}
        subtitle={loadedInvoice?.client.name}
        onBack={navigation.goBack}
      />
      <QueryView query={query} skeleton={<HeroSkeleton />}>
        {({ invoice, payments }) => (
          <InvoiceDetail invoice={invoice} payments={payments.items} onRefresh={query.refetch} />
        )}
      </QueryView>
    </Screen>
  );
}
