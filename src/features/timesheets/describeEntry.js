import {
  addCalendarDays,
  formatDate,
  formatTime,
  isInCurrentYear,
  toCalendarDate,
} from '../../lib/dates';
import { formatDistance } from '../../lib/numbers';

const FLAG_DESCRIPTIONS = {
  too_far: ({ distanceMeters }) => `Clocked in ${formatDistance(distanceMeters)} from the job.`,
  no_location: () => 'The phone had no location.',
  no_pin: () => 'The property had no map pin.',
  left_open: () => 'Clocked in again without clocking out.',
  job_changed: ({ jobChange }) => `The job had been ${jobChange}.`,
  future_time: () => "The phone's clock was ahead.",
  late_clock_out: () => "The phone's clock-out arrived after a correction.",
  overlap: () => 'These hours overlap another entry.',
};

/** "Nov 2 – Nov 8", or "Nov 2 – Nov 8, 2025" in another year. */
export function formatWeek(weekStart, timeZone) {
  const weekEnd = addCalendarDays(weekStart, 6);
  const endPattern = isInCurrentYear(weekEnd, timeZone) ? 'MMM d' : 'MMM d, yyyy';
  return `${formatDate(weekStart, timeZone, 'MMM d')} – ${formatDate(weekEnd, timeZone, endPattern)}`;
}

/** "Tue, Nov 4, 9:02 AM", or "Tue, Nov 4, 2025, 9:02 AM" in another year. */
export function formatClockTime(instant, timeZone) {
  const pattern = isInCurrentYear(instant, timeZone) ? 'EEE, MMM d' : 'EEE, MMM d, yyyy';
  return `${formatDate(instant, timeZone, pattern)}, ${formatTime(instant, timeZone)}`;
}

/** "Tue, Nov 4, 9:02 AM – 11:40 AM". A clock-out on another day has its own date. */
export function formatClockPeriod({ clockIn, clockOut }, timeZone) {
  const start = formatClockTime(clockIn, timeZone);
  if (!clockOut) return start;
  const isSameDay = toCalendarDate(clockIn, timeZone) === toCalendarDate(clockOut, timeZone);
  return `${start} – ${(isSameDay ? formatTime : formatClockTime)(clockOut, timeZone)}`;
}

export function isAwaitingReview({ needsReview, isForgotten }) {
  return needsReview || isForgotten;
}

/** Returns Badge props, or null for a complete entry. */
export function getEntryBadge({ isForgotten, needsReview, clockOut }) {
  if (isForgotten) return { label: 'No clock-out', tone: 'danger' };
  if (needsReview) return { label: 'Needs review', tone: 'warning' };
  return clockOut ? null : { label: 'On the clock', tone: 'success' };
}

/** Returns why the entry was flagged, or an empty string. */
export function describeFlags(entry) {
  const sentences = entry.flags.map((flag) => FLAG_DESCRIPTIONS[flag](entry));
  if (entry.isForgotten && !entry.flags.includes('left_open')) sentences.push('Never clocked out.');
  return sentences.join(' ');
}

/** Returns one line for each time that a correction changed. */
export function describeCorrection(audit, timeZone) {
  const format = (instant) => (instant ? formatClockTime(instant, timeZone) : 'none');
  return [
    ['Clock-in', audit.previousClockIn, audit.clockIn],
    ['Clock-out', audit.previousClockOut, audit.clockOut],
  ]
    .filter(([, previous, current]) => previous !== current)
    .map(([label, previous, current]) => `${label}: ${format(current)} (was ${format(previous)})`);
}

export function describeAudit(audit, timeZone) {
  if (audit.kind === 'approval') return 'Approved';
  const changes =
    audit.kind === 'addition'
      ? [`Added: ${formatClockPeriod(audit, timeZone)}`]
      : describeCorrection(audit, timeZone);
  return [...changes, `“${audit.reason}”`].join('\n');
}
