import { getEstimateStatus } from '../documents/statuses';

const AWAITING_STATUS = { label: 'Ready to sign', tone: 'primary' };

export function isAwaitingSignature(proposal) {
  return proposal.status === 'sent' || proposal.status === 'viewed';
}

/** Returns Badge props. "Sent" and "Viewed" are the company's words for an unsigned proposal. */
export function getProposalStatus(proposal) {
  return isAwaitingSignature(proposal) ? AWAITING_STATUS : getEstimateStatus(proposal);
}

/** Returns the cents of an approved proposal's deposit that are not paid yet. */
export function getDepositDue({ deposit, invoice }) {
  if (!invoice) return deposit;
  return invoice.isDepositOutstanding ? invoice.dueNow : 0;
}
