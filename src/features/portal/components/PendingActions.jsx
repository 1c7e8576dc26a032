import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import PenLine from 'lucide-react-native/icons/pen-line';
import Receipt from 'lucide-react-native/icons/receipt';
import Wallet from 'lucide-react-native/icons/wallet';
import { MenuGroup, MenuRow, Section } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { ROUTES } from '../../../navigation/routeNames';
import { countOverdueDays, isDueAfterInstall } from '../../documents/statuses';
import { formatAmountDue } from '../formatting';
import { useOpenProposalInvoice } from '../hooks/useOpenProposalInvoice';
import { DesignRow } from './DesignRow';

function SignatureRow({ proposal }) {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon={PenLine}
      title="Review and sign your proposal"
      subtitle={`Proposal #${proposal.number} · ${formatCurrency(proposal.total)}`}
      onPress={() => navigation.navigate(ROUTES.PortalProposal, { estimateId: proposal.id })}
    />
  );
}

function DepositRow({ proposal }) {
  const { openInvoice, isOpening } = useOpenProposalInvoice(proposal);
  return (
    <MenuRow
      icon={Wallet}
      title="Pay your deposit"
      subtitle={`Proposal #${proposal.number} · ${formatCurrency(proposal.deposit)} due now`}
      disabled={isOpening}
      onPress={openInvoice}
    />
  );
}

function InvoiceRow({ invoice, timeZone }) {
  const navigation = useNavigation();
  const isOverdue = countOverdueDays(invoice, timeZone) > 0;
  return (
    <MenuRow
      icon={invoice.isDepositOutstanding ? Wallet : Receipt}
      tone={isOverdue ? 'danger' : 'primary'}
      title={invoice.isDepositOutstanding ? 'Pay your deposit' : 'Pay your invoice'}
      subtitle={`Invoice #${invoice.number} · ${formatAmountDue(invoice, timeZone)}`}
      onPress={() => navigation.navigate(ROUTES.PortalInvoice, { invoiceId: invoice.id })}
    />
  );
}

export function PendingActions({ home }) {
  const rows = [
    ...home.awaitingDesigns.map((design) => <DesignRow key={design.id} design={design} />),
    ...home.unsignedProposals.map((proposal) => (
      <SignatureRow key={proposal.id} proposal={proposal} />
    )),
    ...home.uninvoicedDeposits.map((proposal) => (
      <DepositRow key={proposal.id} proposal={proposal} />
    )),
    ...home.unpaidInvoices
      .filter((invoice) => !isDueAfterInstall(invoice))
      .map((invoice) => (
        <InvoiceRow key={invoice.id} invoice={invoice} timeZone={home.company.timeZone} />
      )),
  ];
  return (
    <Section title="To do">
      <MenuGroup>
        {rows.length > 0 ? (
          rows
        ) : (
          <MenuRow
            icon={Check}
            tone="success"
            title="You're all set"
            subtitle="Nothing to sign or pay right now."
          />
        )}
      </MenuGroup>
    </Section>
  );
}
