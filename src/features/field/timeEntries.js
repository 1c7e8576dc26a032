import { formatRelativeDate, formatTime } from '../../lib/dates';

const MS_PER_MINUTE = 60_000;
// An older open entry is a forgotten clock-out. Ending it now would record hours nobody worked.
const MAX_SHIFT_MINUTES = 16 * 60;

export function countMinutes(start, end) {
  return Math.max(0, Math.floor((new Date(end) - new Date(start)) / MS_PER_MINUTE));
}

/** True while the entry's user is on the clock. */
function isRunning({ clockIn, clockOut, flags }, now) {
  return (
    !clockOut && !flags.includes('left_open') && countMinutes(clockIn, now) < MAX_SHIFT_MINUTES
  );
}

/** Returns the minutes worked so far, or null if the clock-out was forgotten. */
export function countEntryMinutes(entry, now) {
  if (entry.clockOut) return countMinutes(entry.clockIn, entry.clockOut);
  return isRunning(entry, now) ? countMinutes(entry.clockIn, now) : null;
}

/** "Today, 9:02 AM" */
export function formatRecordTime(instant, timeZone) {
  return `${formatRelativeDate(instant, timeZone)}, ${formatTime(instant, timeZone)}`;
}

/** "Today, 9:02 AM – 11:40 AM" */
export function formatEntryPeriod(entry, now, timeZone) {
  const start = formatRecordTime(entry.clockIn, timeZone);
  if (entry.clockOut) return `${start} – ${formatTime(entry.clockOut, timeZone)}`;
  return isRunning(entry, now) ? `${start} – now` : `${start}, no clock-out`;
}

/** Returns the entry of a job's `work` that is on the clock, if there is one. */
export function findRunningEntry(work, now) {
  return work.timeEntries.find((entry) => isRunning(entry, now));
}
