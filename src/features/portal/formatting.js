import { formatDate } from '../../lib/dates';
import { formatCurrency } from '../../lib/money';
import { countOverdueDays, isDueAfterInstall } from '../documents/statuses';
import { formatTimeWindow } from '../jobs/jobTimes';

/** "Proposal #12 · Project #4" */
export function formatDocumentReference(noun, { number, project }) {
  return project ? `${noun} #${number} · Project #${project.number}` : `${noun} #${number}`;
}

/** Returns the amount that an unpaid `invoice` asks for, and when: "$50.00 due Nov 2". */
export function formatAmountDue(invoice, timeZone) {
  const amount = formatCurrency(invoice.dueNow);
  if (countOverdueDays(invoice, timeZone) > 0) return `${amount} overdue`;
  if (isDueAfterInstall(invoice)) return `${amount} after install`;
  if (invoice.isDepositOutstanding || !invoice.dueDate) return `${amount} due now`;
  return `${amount} due ${formatDate(invoice.dueDate, timeZone, 'MMM d')}`;
}

/** "Mon, Nov 2, 9:00 AM – 11:30 AM" for a job that has a `start`. */
export function formatVisitTime(job, timeZone) {
  return `${formatDate(job.start, timeZone, 'EEE, MMM d')}, ${formatTimeWindow(job, timeZone)}`;
}
