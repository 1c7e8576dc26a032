import { useGetPortalInvoiceQuery } from '../../../api/api';
import { InvoicePage } from '../components/InvoicePage';
import { PortalQueryView } from '../components/PortalQueryView';
import { useBackAction } from '../hooks/useBackAction';
import { useDocumentTitle } from '../hooks/useDocumentTitle';

export function PortalInvoiceScreen({ route }) {
  const query = useGetPortalInvoiceQuery({ id: route.params.invoiceId });
  const goBack = useBackAction();
  useDocumentTitle(query.data && `Invoice #${query.data.number} · ${query.data.company.name}`);
  return (
    <PortalQueryView query={query} title="Invoice" hasPicture={false} onBack={goBack}>
      {(invoice, refresh) => <InvoicePage invoice={invoice} onBack={goBack} onRefresh={refresh} />}
    </PortalQueryView>
  );
}
