import { formatDate } from '../../lib/dates';
import { isInvoiceUnpaid } from '../documents/statuses';
import { formatTimeWindow } from '../jobs/jobTimes';

/** "Proposal #12 · Project #4" */
export function formatDocumentReference(noun, { number, project }) {
  return project ? `${noun} #${number} · Project #${project.number}` : `${noun} #${number}`;
}

/** "Due Nov 2, 2026" while the invoice is unpaid, and otherwise "Sent Oct 19, 2026". */
export function formatInvoiceDate(invoice, timeZone) {
  return isInvoiceUnpaid(invoice) && invoice.dueDate
    ? `Due ${formatDate(invoice.dueDate, timeZone)}`
    : `Sent ${formatDate(invoice.sentAt, timeZone)}`;
}

/** "Mon, Nov 2, 9:00 AM – 11:30 AM" for a job that has a `start`. */
export function formatVisitTime(job, timeZone) {
  return `${formatDate(job.start, timeZone, 'EEE, MMM d')}, ${formatTimeWindow(job, timeZone)}`;
}
