import { formatDate } from '../../lib/dates';
import { formatTimeWindow } from '../jobs/jobTimes';

/** "Proposal #12 · Project #4" */
export function formatDocumentReference(noun, { number, project }) {
  return project ? `${noun} #${number} · Project #${project.number}` : `${noun} #${number}`;
}

/** "Mon, Nov 2, 9:00 AM – 11:30 AM" for a job that has a `start`. */
export function formatVisitTime(job, timeZone) {
  return `${formatDate(job.start, timeZone, 'EEE, MMM d')}, ${formatTimeWindow(job, timeZone)}`;
}
