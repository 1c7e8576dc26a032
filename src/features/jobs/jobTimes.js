import { formatRelativeDate, formatTime } from '../../lib/dates';

/** "9:00 AM – 11:30 AM" for a job that has a `start`. */
export function formatTimeWindow({ start, end }, timeZone) {
  return `${formatTime(start, timeZone)} – ${formatTime(end, timeZone)}`;
}

/** "Today, 9:00 AM" for a job that has a `start`. */
export function formatJobStart({ start }, timeZone) {
  return `${formatRelativeDate(start, timeZone)}, ${formatTime(start, timeZone)}`;
}
