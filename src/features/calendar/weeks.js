import { getDay } from 'date-fns/getDay';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { addCalendarDays } from '../../lib/dates';
import { parseIsoTime } from '../../lib/timeOfDay';

export const DAYS_PER_WEEK = 7;
const MAX_LOAD_DOTS = 3;
const DEFAULT_WORK_MINUTES = 9 * 60;

/** Returns the calendar dates from Sunday to Saturday around `date`. */
export function getWeekDates(date) {
  const sunday = addCalendarDays(date, -getDay(parseISO(date)));
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addCalendarDays(sunday, index));
}

export function groupJobsByDate(jobs) {
  const jobsByDate = {};
  for (const job of jobs) (jobsByDate[job.date] ??= []).push(job);
  return jobsByDate;
}

export function sumDurations(jobs) {
  return jobs.reduce((total, job) => total + job.durationMinutes, 0);
}

function calculateCapacity(date, crews) {
  const weekday = getISODay(parseISO(date));
  const minutes = crews
    .filter((crew) => crew.workDays.includes(weekday))
    .reduce((total, crew) => total + parseIsoTime(crew.workEnd) - parseIsoTime(crew.workStart), 0);
  return minutes || DEFAULT_WORK_MINUTES;
}

/** Each dot is a started third of the hours that `crews` work on `date`. */
export function calculateDayLoad(date, jobs, crews) {
  const ratio = sumDurations(jobs) / calculateCapacity(date, crews);
  return {
    dotCount: Math.min(Math.ceil(ratio * MAX_LOAD_DOTS), MAX_LOAD_DOTS),
    isOverCapacity: ratio > 1,
  };
}
