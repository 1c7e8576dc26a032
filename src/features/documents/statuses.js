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
