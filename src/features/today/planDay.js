/** Selects items of the crew schedule, `{ job, work, syncStatus }`, which come in route order. */
import { toCalendarDate } from '../../lib/dates';
import { findRunningEntry } from '../field/timeEntries';

function getDay({ job }, timeZone) {
  return job.start && toCalendarDate(job.start, timeZone);
}

/** Returns the items of a calendar date. */
function selectDay(items, day, timeZone) {
  return items.filter((item) => getDay(item, timeZone) === day);
}

/** Returns `{ day, items }` for each day from `firstDay` on that has jobs. */
export function groupByDay(items, firstDay, timeZone) {
  const days = [...new Set(items.map((item) => getDay(item, timeZone)))];
  return days
    .filter((day) => day && day >= firstDay)
    .sort()
    .map((day) => ({ day, items: selectDay(items, day, timeZone) }));
}

/**
 * Splits today's work, which includes unfinished jobs of earlier days. `current` is the item that
 * the user is clocked in to, or else the first in progress, or else the next on the route.
 */
export function planDay(items, now, timeZone) {
  const today = toCalendarDate(now, timeZone);
  const isClockedIn = ({ work }) => Boolean(findRunningEntry(work, now));
  const isInProgress = ({ job }) => job.status === 'in_progress';
  const isCarriedOver = (item) => {
    const day = getDay(item, timeZone);
    return day !== today && (isClockedIn(item) || (isInProgress(item) && day < today));
  };

  const dayItems = [...items.filter(isCarriedOver), ...selectDay(items, today, timeZone)];
  const filterByStatus = (...statuses) =>
    dayItems.filter(({ job }) => statuses.includes(job.status));
  const open = filterByStatus('scheduled', 'in_progress');
  const done = filterByStatus('done');
  const startedToday = open.find((item) => isInProgress(item) && !isCarriedOver(item));
  const current = dayItems.find(isClockedIn) ?? startedToday ?? open[0];
  const isNotCurrent = (item) => item !== current;

  return {
    current,
    later: open.filter(isNotCurrent),
    finished: done.filter(isNotCurrent),
    cancelled: filterByStatus('cancelled').filter(isNotCurrent),
    doneCount: done.length,
    jobCount: open.length + done.length,
  };
}
