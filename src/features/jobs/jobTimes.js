import { countDaysUntil, formatDate, formatRelativeDate, formatTime } from '../../lib/dates';

/** "9:00 AM – 11:30 AM" for a job that has a `start`. */
export function formatTimeWindow({ start, end }, timeZone) {
  return `${formatTime(start, timeZone)} – ${formatTime(end, timeZone)}`;
}

/** "Today, 9:00 AM" for a job that has a `start`. */
export function formatJobStart({ start }, timeZone) {
  return `${formatRelativeDate(start, timeZone)}, ${formatTime(start, timeZone)}`;
}

/** "Tomorrow, Nov 3" or "Wednesday, Nov 4" for a calendar date. */
export function formatDayTitle(date, timeZone) {
  const isNear = Math.abs(countDaysUntil(date, timeZone)) <= 1;
  const name = isNear ? formatRelativeDate(date, timeZone) : formatDate(date, timeZone, 'EEEE');
  return `${name}, ${formatDate(date, timeZone, 'MMM d')}`;
}

/** "Nov 2 – Nov 20", "From Nov 2" or "By Nov 20"; undefined if the client asked for no dates. */
export function formatClientDates({ earliestDate, latestDate }) {
  const [earliest, latest] = [earliestDate, latestDate].map(
    (date) => date && formatDate(date, undefined, 'MMM d'),
  );
  if (earliest && latest) return `${earliest} – ${latest}`;
  if (earliest) return `From ${earliest}`;
  return latest ? `By ${latest}` : undefined;
}

export function describeClientDates(job) {
  const dates = formatClientDates(job);
  return dates && `Client's dates: ${dates}`;
}
