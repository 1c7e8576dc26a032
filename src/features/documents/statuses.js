/** Badge props for each status: `<Badge {...getEstimateStatus(estimate)} />`. */
import { countDaysUntil } from '../../lib/dates';

const ESTIMATE_STATUSES = {
  draft: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'info' },
  viewed: { label: 'Viewed', tone: 'primary' },
  approved: { label: 'Approved', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
};

const INVOICE_STATUSES = {
  draft: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Unpaid', tone: 'info' },
  partial: { label: 'Partial', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  void: { label: 'Void', tone: 'neutral' },
};

const SUPERSEDED_STATUS = { label: 'Replaced', tone: 'neutral' };
const OVERPAID_STATUS = { label: 'Overpaid', tone: 'warning' };
const OVERDUE_STATUS = { label: 'Overdue', tone: 'danger' };

export function isInvoiceUnpaid(invoice) {
  return invoice.status === 'sent' || invoice.status === 'partial';
}

/** The server gives an estimate's invoice its due date when the install is done. */
export function isDueAfterInstall(invoice) {
  const { estimateId, dueDate, isDepositOutstanding } = invoice;
  return isInvoiceUnpaid(invoice) && Boolean(estimateId) && !dueDate && !isDepositOutstanding;
}

/** Returns the label of an unpaid invoice's `dueNow` amount. */
export function getDueLabel(invoice) {
  if (invoice.isDepositOutstanding) return 'Deposit due now';
  return isDueAfterInstall(invoice) ? 'Due after install' : 'Due now';
}

/** Returns the days since an unpaid invoice's due date in `timeZone`, or 0 if it is not overdue. */
export function countOverdueDays(invoice, timeZone) {
  if (!isInvoiceUnpaid(invoice) || !invoice.dueDate) return 0;
  return Math.max(0, -countDaysUntil(invoice.dueDate, timeZone));
}

export function getEstimateStatus(estimate) {
  return estimate.supersededByEstimateId ? SUPERSEDED_STATUS : ESTIMATE_STATUSES[estimate.status];
}

export function getInvoiceStatus(invoice, timeZone) {
  if (invoice.overpaid > 0) return OVERPAID_STATUS;
  const isOverdue = countOverdueDays(invoice, timeZone) > 0;
  return isOverdue ? OVERDUE_STATUS : INVOICE_STATUSES[invoice.status];
}
