import { useNavigation } from '@react-navigation/native';
import { useCreatePortalInvoiceMutation } from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import { ROUTES } from '../../../navigation/routeNames';

/** `openInvoice` opens the approved `proposal`'s invoice, and issues it first if there is none. */
export function useOpenProposalInvoice(proposal) {
  const navigation = useNavigation();
  const [createInvoice, { isLoading }] = useCreatePortalInvoiceMutation();

  async function openInvoice() {
    try {
      const invoice = proposal.invoice ?? (await createInvoice({ id: proposal.id }).unwrap());
      navigation.navigate(ROUTES.PortalInvoice, { invoiceId: invoice.id });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { openInvoice, isOpening: isLoading };
}
