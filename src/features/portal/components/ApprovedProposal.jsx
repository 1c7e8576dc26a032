import { Notice } from '../../../design-system';
import { getDepositDue } from '../clientStatuses';
import { useOpenProposalInvoice } from '../hooks/useOpenProposalInvoice';
import { AmountFooter } from './AmountFooter';
import { NextSteps } from './NextSteps';
import { ProposalPage } from './ProposalPage';

function InvoiceFooter({ proposal }) {
  const { openInvoice, isOpening } = useOpenProposalInvoice(proposal);
  const depositDue = getDepositDue(proposal);

  if (depositDue > 0) {
    const action = { label: 'Pay deposit', loading: isOpening, onPress: openInvoice };
    return <AmountFooter label="Deposit due" amount={depositDue} action={action} />;
  }
  if (!proposal.invoice) return null;
  const action = { label: 'View invoice', variant: 'secondary', onPress: openInvoice };
  return <AmountFooter label="Balance" amount={proposal.invoice.balance} action={action} />;
}

/** Other props go to ProposalPage. */
export function ApprovedProposal({ proposal, ...pageProps }) {
  return (
    <ProposalPage
      proposal={proposal}
      intro={
        <>
          <Notice tone="success" title="Proposal approved" message="Thank you for your order." />
          <NextSteps proposal={proposal} />
        </>
      }
      footer={<InvoiceFooter proposal={proposal} />}
      {...pageProps}
    />
  );
}
