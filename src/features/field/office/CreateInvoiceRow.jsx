import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import Receipt from 'lucide-react-native/icons/receipt';
import { useCreateEstimateInvoiceMutation, useListEstimatesQuery } from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import { MenuRow } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { ROUTES } from '../../../navigation/routeNames';

/** Bills the signed estimate of `job`, or opens a new invoice for a job that has none. */
export function CreateInvoiceRow({ job: { id: jobId, clientId, propertyId, opportunityId } }) {
  const navigation = useNavigation();
  const { currentData } = useListEstimatesQuery(opportunityId ? { opportunityId } : skipToken);
  const [createEstimateInvoice, { isLoading }] = useCreateEstimateInvoiceMutation();
  const estimate = currentData?.items.find(
    ({ status, supersededByEstimateId }) => status === 'approved' && !supersededByEstimateId,
  );

  function createInvoice() {
    if (estimate) createEstimateInvoice({ id: estimate.id }).unwrap().catch(showErrorToast);
    else navigation.navigate(ROUTES.InvoiceEditor, { clientId, propertyId, jobId });
  }

  return (
    <MenuRow
      icon={Receipt}
      tone="success"
      title="Create the invoice"
      subtitle={
        estimate
          ? `${formatCurrency(estimate.total)} from estimate #${estimate.number}`
          : 'Not invoiced yet'
      }
      disabled={isLoading || Boolean(opportunityId && !currentData)}
      onPress={createInvoice}
    />
  );
}
