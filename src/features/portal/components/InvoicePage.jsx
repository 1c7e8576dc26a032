import { Card, DetailRow, MenuGroup, Section } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { PaymentEntry } from '../../documents/components/PaymentEntry';
import { TotalsSummary } from '../../documents/components/TotalsSummary';
import { isInvoiceUnpaid } from '../../documents/statuses';
import { formatDocumentReference } from '../formatting';
import { useIsWide } from '../hooks/useIsWide';
import { ContactSection } from './ContactSection';
import { InvoiceStatusCard } from './InvoiceStatusCard';
import { ItemsSection } from './ItemsSection';
import { PortalHero } from './PortalHero';
import { PortalPage } from './PortalPage';
import { SignInPrompt } from './SignInPrompt';
import { TextSection } from './TextSection';

function PaymentSections({ invoice }) {
  const { company, paymentInstructions } = invoice;
  const instructions = paymentInstructions || `Contact ${company.name} to arrange payment.`;
  return (
    <>
      <Section title="Payment">
        <InvoiceStatusCard invoice={invoice} />
      </Section>
      {isInvoiceUnpaid(invoice) && (
        <TextSection title="How to pay" text={instructions} selectable />
      )}
    </>
  );
}

function InvoiceTotals({ invoice }) {
  return (
    <Card>
      <TotalsSummary totals={invoice} taxRate={invoice.taxRate} discountPct={invoice.discountPct}>
        <DetailRow label="Paid" value={formatCurrency(invoice.paid)} />
        <DetailRow label="Balance" value={formatCurrency(invoice.balance)} />
      </TotalsSummary>
    </Card>
  );
}

/** What to pay leads the single column, and is the second column in a wide window. */
export function InvoicePage({ invoice, onBack, onRefresh }) {
  const isWide = useIsWide();
  const { client, company, payments, property } = invoice;
  const paymentSections = <PaymentSections invoice={invoice} />;

  return (
    <PortalPage
      onRefresh={onRefresh}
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
              <PaymentEntry key={payment.id} payment={payment} timeZone={company.timeZone} />
            ))}
          </MenuGroup>
        </Section>
      )}
      <TextSection title="Notes" text={invoice.notes} />
    </PortalPage>
  );
}
