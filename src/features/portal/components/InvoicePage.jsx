import CreditCard from 'lucide-react-native/icons/credit-card';
import { Card, DetailRow, MenuGroup, Section, useSheetState } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { CheckoutNotice } from '../../card-payments/components/CheckoutNotice';
import { PayByCardSheet } from '../../card-payments/components/PayByCardSheet';
import { useCardPayment } from '../../card-payments/hooks/useCardPayment';
import { PaymentEntry } from '../../documents/components/PaymentEntry';
import { TotalsSummary } from '../../documents/components/TotalsSummary';
import { isInvoiceUnpaid } from '../../documents/statuses';
import { PdfLink } from '../../pdf/components/PdfLink';
import { useOpenPdf } from '../../pdf/hooks/useOpenPdf';
import { getInvoicePdf, getReceiptPdf } from '../../pdf/pdfSources';
import { formatDocumentReference } from '../formatting';
import { useIsWide } from '../hooks/useIsWide';
import { AmountFooter } from './AmountFooter';
import { ContactSection } from './ContactSection';
import { InvoiceStatusCard } from './InvoiceStatusCard';
import { ItemsSection } from './ItemsSection';
import { PortalHero } from './PortalHero';
import { PortalPage } from './PortalPage';
import { SignInPrompt } from './SignInPrompt';
import { TextSection } from './TextSection';

function PaymentSections({ invoice, cardPayment }) {
  const { company, paymentInstructions } = invoice;
  const { isAvailable, checkout } = cardPayment;
  const fallback = isAvailable ? '' : `Contact ${company.name} to arrange payment.`;
  return (
    <>
      <Section title="Payment">
        <CheckoutNotice invoice={invoice} checkout={checkout} />
        <InvoiceStatusCard invoice={invoice} />
      </Section>
      {isInvoiceUnpaid(invoice) && (
        <TextSection
          title={isAvailable ? 'Other ways to pay' : 'How to pay'}
          text={paymentInstructions || fallback}
          selectable
        />
      )}
    </>
  );
}

function InvoiceTotals({ invoice }) {
  return (
    <Card>
      <TotalsSummary totals={invoice} taxRate={invoice.taxRate} discountPct={invoice.discountPct}>
        <DetailRow label="Paid" value={formatCurrency(invoice.paid)} />
        {invoice.credited > 0 && (
          <DetailRow label="Credited" value={formatCurrency(invoice.credited)} />
        )}
        <DetailRow label="Balance" value={formatCurrency(invoice.balance)} />
      </TotalsSummary>
    </Card>
  );
}

function PayByCardFooter({ invoice }) {
  const sheet = useSheetState();
  return (
    <>
      <AmountFooter
        label={invoice.isDepositOutstanding ? 'Deposit due' : 'Balance'}
        amount={invoice.dueNow}
        action={{ label: 'Pay by card', icon: CreditCard, onPress: () => sheet.open(invoice) }}
      />
      {sheet.subject && (
        <PayByCardSheet
          key={sheet.key}
          invoice={invoice}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

/** What to pay leads the single column, and is the second column in a wide window. */
export function InvoicePage({ invoice, onBack, onRefresh }) {
  const isWide = useIsWide();
  const { client, company, payments, property } = invoice;
  const cardPayment = useCardPayment(invoice.id);
  const openPdf = useOpenPdf();
  const isConfirming = cardPayment.checkout?.status === 'processing';
  const canPayByCard = cardPayment.isAvailable && isInvoiceUnpaid(invoice) && !isConfirming;
  const paymentSections = <PaymentSections invoice={invoice} cardPayment={cardPayment} />;

  return (
    <PortalPage
      onRefresh={onRefresh}
      footer={canPayByCard && <PayByCardFooter invoice={invoice} />}
      hero={
        <PortalHero
          company={company}
          title={formatDocumentReference('Invoice', invoice)}
          subtitle={[client.name, property?.address].filter(Boolean).join(' · ')}
          onBack={onBack}
        />
      }
      aside={
        <>
          {isWide && paymentSections}
          <ContactSection company={company} />
          <SignInPrompt />
        </>
      }
    >
      {!isWide && paymentSections}
      <ItemsSection items={invoice.items.filter((item) => !item.optional || item.selected)} />
      <InvoiceTotals invoice={invoice} />
      {payments.length > 0 && (
        <Section title="Payment history">
          <MenuGroup>
            {payments.map((payment) => (
              <PaymentEntry
                key={payment.id}
                payment={payment}
                timeZone={company.timeZone}
                detail={payment.hasReceipt && 'View\u00A0receipt'}
                onPress={
                  payment.hasReceipt
                    ? () => openPdf(getReceiptPdf(invoice, payment, { isPortal: true }))
                    : undefined
                }
              />
            ))}
          </MenuGroup>
        </Section>
      )}
      <TextSection title="Notes" text={invoice.notes} />
      <PdfLink source={getInvoicePdf(invoice, { isPortal: true })} />
    </PortalPage>
  );
}
