import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import FileText from 'lucide-react-native/icons/file-text';
import {
  Button,
  MenuRow,
  ScrollContent,
  StickyFooter,
  useSheetState,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { CardAttempts } from '../../card-payments/components/CardAttempts';
import { OverpaymentNotice } from '../../card-payments/components/OverpaymentNotice';
import { PaymentQrSheet } from '../../card-payments/components/PaymentQrSheet';
import { DocumentActions } from '../../documents/components/DocumentActions';
import { DocumentPricing } from '../../documents/components/DocumentPricing';
import { LinkSheet } from '../../documents/components/LinkSheet';
import { RelatedRecords } from '../../documents/components/RelatedRecords';
import { PdfLink } from '../../pdf/components/PdfLink';
import { getInvoicePdf } from '../../pdf/pdfSources';
import { useInvoiceActions } from '../hooks/useInvoiceActions';
import { INVOICE_KIND } from '../invoiceKind';
import { InvoiceBalance } from './InvoiceBalance';
import { PaymentHistory } from './PaymentHistory';
import { RecordPaymentSheet } from './RecordPaymentSheet';

export function InvoiceDetail({ invoice, payments, onRefresh }) {
  const navigation = useNavigation();
  const { quickActions, moreActions, isPending, linkSheet, qrSheet } = useInvoiceActions(invoice);
  const paymentSheet = useSheetState();
  const { estimate } = invoice;
  const isVoid = invoice.status === 'void';

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <OverpaymentNotice invoice={invoice} payments={payments} />
        <InvoiceBalance invoice={invoice} />
        {!isVoid && (
          <DocumentActions
            quickActions={quickActions}
            moreActions={moreActions}
            disabled={isPending}
          />
        )}
        {(!isVoid || payments.length > 0) && (
          <PaymentHistory invoice={invoice} payments={payments} />
        )}
        <CardAttempts invoiceId={invoice.id} />
        <DocumentPricing document={invoice} />
        {isVoid && <PdfLink source={getInvoicePdf(invoice)} />}
        <RelatedRecords document={invoice}>
          {estimate && (
            <MenuRow
              icon={FileText}
              title={`Estimate #${estimate.number}`}
              onPress={() =>
                navigation.navigate(ROUTES.EstimateDetail, { estimateId: estimate.id })
              }
            />
          )}
        </RelatedRecords>
      </ScrollContent>
      {!isVoid && invoice.balance > 0 && (
        <StickyFooter>
          <Button
            label="Record payment"
            icon={Banknote}
            onPress={() => paymentSheet.open(invoice)}
          />
        </StickyFooter>
      )}
      {paymentSheet.subject && (
        <RecordPaymentSheet
          key={paymentSheet.key}
          invoice={invoice}
          isOpen={paymentSheet.isOpen}
          onClose={paymentSheet.close}
        />
      )}
      <PaymentQrSheet
        invoice={invoice}
        url={qrSheet.subject}
        isOpen={qrSheet.isOpen}
        onClose={qrSheet.close}
      />
      <LinkSheet
        kind={INVOICE_KIND}
        link={linkSheet.subject}
        isOpen={linkSheet.isOpen}
        onClose={linkSheet.close}
      />
    </>
  );
}
