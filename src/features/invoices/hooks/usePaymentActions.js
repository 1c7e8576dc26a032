import Ban from 'lucide-react-native/icons/ban';
import Mail from 'lucide-react-native/icons/mail';
import Receipt from 'lucide-react-native/icons/receipt';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useSendReceiptMutation } from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import { showToast, useSheetState } from '../../../design-system';
import { useOpenPdf } from '../../pdf/hooks/useOpenPdf';
import { getReceiptPdf } from '../../pdf/pdfSources';
import { useIsAdmin } from '../../settings/hooks/useIsAdmin';

function canReverse({ kind, method, refunded }) {
  return kind === 'payment' && method !== 'card' && refunded === 0;
}

/** `getActions(payment)` returns the ActionSheet actions of one entry of the invoice's history. */
export function usePaymentActions(invoice) {
  const isAdmin = useIsAdmin();
  const openPdf = useOpenPdf();
  const [sendReceipt] = useSendReceiptMutation();
  const refundSheet = useSheetState();
  const reversalSheet = useSheetState();
  const { email } = invoice.client;

  function emailReceipt({ id }) {
    return sendReceipt({ id })
      .unwrap()
      .then(() => showToast({ tone: 'success', message: `Receipt sent to ${email}` }))
      .catch(showErrorToast);
  }

  function getActions(payment) {
    return [
      {
        label: 'View receipt',
        icon: Receipt,
        onPress: () => openPdf(getReceiptPdf(invoice, payment)),
      },
      email && { label: 'Email receipt', icon: Mail, onPress: () => emailReceipt(payment) },
      payment.refundable > 0 && {
        label: 'Refund',
        description: isAdmin ? 'Give back all or part of it' : 'Only admins can refund',
        icon: Undo2,
        disabled: !isAdmin,
        onPress: () => refundSheet.open(payment),
      },
      canReverse(payment) && {
        label: 'Reverse payment',
        description: 'For a bounced check or a typing mistake',
        icon: Ban,
        destructive: true,
        onPress: () => reversalSheet.open(payment),
      },
    ].filter(Boolean);
  }

  return { getActions, refundSheet, reversalSheet };
}
