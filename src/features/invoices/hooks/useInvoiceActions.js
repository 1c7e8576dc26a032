import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { api } from '../../../api/api';
import { useSheetState } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { useDocumentActions } from '../../documents/hooks/useDocumentActions';
import { useOpenPdf } from '../../pdf/hooks/useOpenPdf';
import { getInvoicePdf } from '../../pdf/pdfSources';
import { INVOICE_KIND } from '../invoiceKind';

/** Returns the actions of an invoice that is not void. */
export function useInvoiceActions(invoice) {
  const navigation = useNavigation();
  const { runAction, pendingEndpoint, send, share, revokeLinks, linkSheet } = useDocumentActions(
    INVOICE_KIND,
    invoice,
  );
  const openPdf = useOpenPdf();
  const qrSheet = useSheetState();
  const isDraft = invoice.status === 'draft';
  const hasPayments = invoice.paid > 0;

  function voidInvoice() {
    return runAction(api.endpoints.voidInvoice, {
      confirmation: {
        title: `Void invoice #${invoice.number}?`,
        message: "It stays in your records, and nothing is owed on it. This can't be undone.",
        confirmLabel: 'Void invoice',
        destructive: true,
      },
      successMessage: 'Invoice voided',
    });
  }

  function showQrCode() {
    return runAction(INVOICE_KIND.endpoints.send, {
      body: { email: false },
      onSuccess: ({ paymentUrl }) => qrSheet.open(paymentUrl),
    });
  }

  const quickActions = [
    {
      label: 'Edit',
      icon: Pencil,
      onPress: () => navigation.navigate(ROUTES.InvoiceEditor, { invoiceId: invoice.id }),
    },
    {
      label: invoice.client.email ? 'Email link' : 'Get link',
      icon: Send,
      tone: 'info',
      onPress: send,
    },
    !isDraft && { label: 'Share link', icon: Share, tone: 'success', onPress: share },
  ];
  const moreActions = [
    !isDraft &&
      invoice.balance > 0 && {
        label: 'Show QR code',
        description: 'For the client to scan at the door',
        icon: QrCode,
        onPress: showQrCode,
      },
    { label: 'View PDF', icon: FileText, onPress: () => openPdf(getInvoicePdf(invoice)) },
    !isDraft && {
      label: 'Turn off links',
      icon: Link2Off,
      destructive: true,
      onPress: revokeLinks,
    },
    {
      label: 'Void invoice',
      description: hasPayments ? 'Refund or reverse its payments first' : undefined,
      icon: Ban,
      destructive: true,
      disabled: hasPayments,
      onPress: voidInvoice,
    },
  ];

  return { quickActions, moreActions, isPending: Boolean(pendingEndpoint), linkSheet, qrSheet };
}
