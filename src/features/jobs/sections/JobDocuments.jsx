import Banknote from 'lucide-react-native/icons/banknote';
import FileText from 'lucide-react-native/icons/file-text';
import Receipt from 'lucide-react-native/icons/receipt';
import { api } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { InlineList, Section } from '../../../design-system';
import { EstimateRow } from '../../estimates/components/EstimateRow';
import { InvoiceRow } from '../../invoices/components/InvoiceRow';
import { PaymentRow } from '../../invoices/components/PaymentRow';

function JobEstimates({ opportunityId }) {
  const estimates = usePagedQuery(api.endpoints.listEstimates, { opportunityId });
  return (
    <Section title="Estimates">
      <InlineList
        {...estimates}
        renderItem={(estimate) => <EstimateRow estimate={estimate} />}
        empty={{ icon: FileText, title: 'No estimates for this job' }}
      />
    </Section>
  );
}

function InvoicePayments({ invoice }) {
  const payments = usePagedQuery(api.endpoints.listInvoicePayments, { id: invoice.id });
  return (
    <Section title={`Payments on invoice #${invoice.number}`}>
      <InlineList
        {...payments}
        renderItem={(payment) => <PaymentRow payment={payment} />}
        empty={{ icon: Banknote, title: 'No payments yet' }}
      />
    </Section>
  );
}

/** A job's estimates, invoices and payments. Only office roles may read them. */
export function JobDocuments({ job }) {
  const invoices = usePagedQuery(api.endpoints.listInvoices, { jobId: job.id });
  return (
    <>
      {job.opportunityId && <JobEstimates opportunityId={job.opportunityId} />}
      <Section title="Invoices">
        <InlineList
          {...invoices}
          renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
          empty={{
            icon: Receipt,
            title: 'Not invoiced yet',
            message: job.opportunityId && 'Open the approved estimate to create its invoice.',
          }}
        />
      </Section>
      {invoices.items
        .filter((invoice) => invoice.paid > 0)
        .map((invoice) => (
          <InvoicePayments key={invoice.id} invoice={invoice} />
        ))}
    </>
  );
}
