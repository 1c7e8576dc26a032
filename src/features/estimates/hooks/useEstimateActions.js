import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Receipt from 'lucide-react-native/icons/receipt';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { api } from '../../../api/api';
import { ROUTES } from '../../../navigation/routeNames';
import { useDocumentActions } from '../../documents/hooks/useDocumentActions';
import { useOpenPdf } from '../../pdf/hooks/useOpenPdf';
import { getProposalPdf } from '../../pdf/pdfSources';
import { ESTIMATE_KIND } from '../estimateKind';

/** Returns the actions that the estimate's state allows. `invoice` is its non-void invoice. */
export function useEstimateActions(estimate, invoice) {
  const navigation = useNavigation();
  const { runAction, pendingEndpoint, send, share, revokeLinks, linkSheet } = useDocumentActions(
    ESTIMATE_KIND,
    estimate,
  );
  const openPdf = useOpenPdf();
  const { id: estimateId, status, supersededByEstimateId } = estimate;
  const isDraft = status === 'draft';
  const isApproved = status === 'approved';
  const isCurrent = !supersededByEstimateId;

  function openInvoice({ id }) {
    navigation.navigate(ROUTES.InvoiceDetail, { invoiceId: id });
  }

  function deleteDraft() {
    return runAction(api.endpoints.deleteEstimate, {
      confirmation: {
        title: 'Delete this draft?',
        message: "This can't be undone.",
        confirmLabel: 'Delete draft',
        destructive: true,
      },
      successMessage: 'Draft deleted',
      onSuccess: () => navigation.goBack(),
    });
  }

  function getMainAction() {
    if (!isApproved) {
      return {
        label: isDraft ? ESTIMATE_KIND.sendLabel : 'Send again',
        icon: Send,
        loading: pendingEndpoint === api.endpoints.sendProposal,
        onPress: send,
      };
    }
    if (!isCurrent) {
      return {
        label: 'Open the newer estimate',
        onPress: () =>
          navigation.push(ROUTES.EstimateDetail, { estimateId: supersededByEstimateId }),
      };
    }
    if (invoice) {
      return {
        label: `Open invoice #${invoice.number}`,
        icon: Receipt,
        onPress: () => openInvoice(invoice),
      };
    }
    return {
      label: estimate.deposit > 0 ? 'Create deposit invoice' : 'Create invoice',
      icon: Receipt,
      loading: pendingEndpoint === api.endpoints.createEstimateInvoice,
      onPress: () => runAction(api.endpoints.createEstimateInvoice, { onSuccess: openInvoice }),
    };
  }

  const quickActions = [
    !isApproved && {
      label: 'Edit',
      icon: Pencil,
      onPress: () => navigation.navigate(ROUTES.EstimateEditor, { estimateId }),
    },
    isApproved &&
      isCurrent && {
        label: 'Make a change',
        icon: FilePen,
        onPress: () =>
          navigation.navigate(ROUTES.EstimateEditor, { supersedesEstimateId: estimateId }),
      },
    {
      label: 'Preview',
      icon: Eye,
      tone: 'info',
      onPress: () => navigation.navigate(ROUTES.ProposalPreview, { estimateId }),
    },
    // A new link would send a draft or reopen a declined proposal, which only the main action does.
    !isDraft &&
      status !== 'declined' && {
        label: 'Share link',
        icon: Share,
        tone: 'success',
        onPress: share,
      },
    isDraft && { label: 'Delete draft', icon: Trash2, tone: 'danger', onPress: deleteDraft },
  ];
  const moreActions = [
    { label: 'View PDF', icon: FileText, onPress: () => openPdf(getProposalPdf(estimate)) },
    isApproved &&
      estimate.client.email && { label: 'Email signed copy', icon: Send, onPress: send },
    !isDraft && {
      label: 'Turn off links',
      icon: Link2Off,
      destructive: true,
      onPress: revokeLinks,
    },
  ];

  return {
    mainAction: getMainAction(),
    quickActions,
    moreActions,
    isPending: Boolean(pendingEndpoint),
    linkSheet,
  };
}
