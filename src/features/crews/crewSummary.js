import { formatCount } from '../../lib/numbers';
import { formatTimeRange, parseIsoTime } from '../../lib/timeOfDay';

/** Index 0 is ISO weekday 1. */
export const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** "Every day", "Mon–Fri" or "Mon, Wed" for sorted ISO weekdays. */
export function formatWorkDays(workDays) {
  if (workDays.length === WEEKDAY_LABELS.length) return 'Every day';
  const labels = workDays.map((weekday) => WEEKDAY_LABELS[weekday - 1]);
  const lastIndex = workDays.length - 1;
  const isRange = lastIndex > 1 && workDays[lastIndex] - workDays[0] === lastIndex;
  return isRange ? `${labels[0]}–${labels[lastIndex]}` : labels.join(', ');
}

export function formatWorkHours({ workDays, workStart, workEnd }) {
  const hours = formatTimeRange(parseIsoTime(workStart), parseIsoTime(workEnd));
  // Non-breaking spaces and a word joiner keep the range on one line when the text wraps.
  const nonBreakingHours = hours.replaceAll(' ', '\u00A0').replace('–', '–\u2060');
  return `${formatWorkDays(workDays)} · ${nonBreakingHours}`;
}

export function formatMemberCount({ memberIds }) {
  return formatCount(memberIds.length, 'person', 'people');
}
