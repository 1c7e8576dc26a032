/**
 * An instant is an ISO timestamp or a Date, and is shown in the company's `timeZone`.
 * A calendar date is a "YYYY-MM-DD" string, and is the same day in every time zone.
 *
 * Zone conversion uses only `Intl.DateTimeFormat#format` with numeric fields, because Hermes does
 * not reliably support the `longOffset` zone name on which time zone libraries depend.
 */
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatTimeOfDay, MINUTES_PER_DAY, toIsoTime } from './timeOfDay';

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const RELATIVE_DAY_LABELS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

// Constructing a formatter is slow on Hermes, and lists format a date in every row.
const formattersByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formattersByTimeZone.get(timeZone);
}

function getZonedFields(instant, timeZone) {
  const text = getFormatter(timeZone).format(new Date(instant));
  const [month, day, year, hour, minute] = text.match(/\d+/g);
  // With `hour12: false`, some engines print midnight as hour 24.
  return { calendarDate: `${year}-${month}-${day}`, hour: Number(hour) % 24, minute };
}

/** Returns the calendar date of an instant in `timeZone`. A calendar date is returned unchanged. */
export function toCalendarDate(value, timeZone) {
  return CALENDAR_DATE_PATTERN.test(value) ? value : getZonedFields(value, timeZone).calendarDate;
}

export function getToday(timeZone) {
  return toCalendarDate(new Date(), timeZone);
}

/** Returns the hour of `instant` in `timeZone`, from 0 to 23. */
export function getHour(instant, timeZone) {
  return getZonedFields(instant, timeZone).hour;
}

/** Returns the wall-clock minutes after midnight of `instant` in `timeZone`. */
export function getMinuteOfDay(instant, timeZone) {
  const { hour, minute } = getZonedFields(instant, timeZone);
  return hour * 60 + Number(minute);
}

export function addCalendarDays(calendarDate, dayCount) {
  return format(addDays(parseISO(calendarDate), dayCount), 'yyyy-MM-dd');
}

/**
 * Returns "2026-11-02T09:30", which the server reads in the company's time zone. A `minuteOfDay`
 * of MINUTES_PER_DAY or more is on a later day.
 */
export function toWallClockTime(calendarDate, minuteOfDay) {
  const date = addCalendarDays(calendarDate, Math.floor(minuteOfDay / MINUTES_PER_DAY));
  return `${date}T${toIsoTime(minuteOfDay % MINUTES_PER_DAY)}`;
}

/** Returns the number of days from today until `value`; negative for the past. */
export function countDaysUntil(value, timeZone) {
  return differenceInCalendarDays(
    parseISO(toCalendarDate(value, timeZone)),
    parseISO(getToday(timeZone)),
  );
}

export function isInCurrentYear(value, timeZone) {
  return getToday(timeZone).startsWith(formatDate(value, timeZone, 'yyyy'));
}

/** Formats an instant or a calendar date as "Nov 2, 2026", or with a date-fns date `pattern`. */
export function formatDate(value, timeZone, pattern = 'MMM d, yyyy') {
  return format(parseISO(toCalendarDate(value, timeZone)), pattern);
}

/** "Today", "Tomorrow" or "Yesterday"; otherwise the same as `formatDate`. */
export function formatRelativeDate(value, timeZone) {
  return RELATIVE_DAY_LABELS[countDaysUntil(value, timeZone)] ?? formatDate(value, timeZone);
}

/** "1:30 PM" */
export function formatTime(instant, timeZone) {
  return formatTimeOfDay(getMinuteOfDay(instant, timeZone));
}

/** "Nov 2, 2026 at 1:30 PM" */
export function formatDateTime(instant, timeZone) {
  return `${formatDate(instant, timeZone)} at ${formatTime(instant, timeZone)}`;
}

/** For a list row: "1:30 PM" today, then "Yesterday", "Nov 2", and "Nov 2, 2026" in another year. */
export function formatRecentTime(instant, timeZone) {
  const daysAgo = -countDaysUntil(instant, timeZone);
  if (daysAgo <= 0) return formatTime(instant, timeZone);
  if (daysAgo === 1) return 'Yesterday';
  return formatDate(instant, timeZone, isInCurrentYear(instant, timeZone) ? 'MMM d' : undefined);
}
