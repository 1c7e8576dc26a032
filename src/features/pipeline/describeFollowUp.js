import { countDaysUntil, formatDate } from '../../lib/dates';

/** Returns the `label` and `tone` of a follow-up on `date`. */
export function describeFollowUp(date, timeZone) {
  const dayCount = countDaysUntil(date, timeZone);
  const shortDate = formatDate(date, timeZone, 'MMM d');

  if (dayCount < 0) return { label: `Was due ${shortDate}`, tone: 'danger' };
  if (dayCount === 0) return { label: 'Follow up today', tone: 'warning' };
  return { label: `Follow up ${shortDate}`, tone: 'neutral' };
}
