import * as yup from 'yup';
import { getMinuteOfDay, toCalendarDate, toWallClockTime } from '../../lib/dates';

const DEFAULT_START_MINUTE = 9 * 60;
const LATEST_PROPOSED_START_MINUTE = 18 * 60;
const DEFAULT_DURATION_MINUTES = 120;

/** A booking is `{ date, startMinute, endMinute, durationMinutes, crewId }`. */
export const bookingSchema = yup.object({
  date: yup.string().nullable().required('Choose a day'),
  endMinute: yup.number().moreThan(yup.ref('startMinute'), 'End after the start'),
});

export const jobSchema = bookingSchema.shape({
  client: yup.mixed().required('Choose a client'),
  date: yup.string().nullable(),
  latestDate: yup
    .string()
    .nullable()
    .test(
      'order',
      'On or after the earliest',
      (date, { parent }) => !date || !parent.earliestDate || date >= parent.earliestDate,
    ),
});

export function toBookingValues(job, timeZone) {
  const { start, end, durationMinutes, crewId, version } = job;
  const startMinute = start ? getMinuteOfDay(start, timeZone) : DEFAULT_START_MINUTE;
  const windowMinutes = start
    ? Math.round((new Date(end) - new Date(start)) / 60_000)
    : durationMinutes;
  return {
    date: start ? toCalendarDate(start, timeZone) : null,
    startMinute,
    endMinute: startMinute + windowMinutes,
    durationMinutes,
    crewId,
    version,
  };
}

export function toJobFormValues(job, timeZone) {
  const { client, property, type, earliestDate, latestDate, notes } = job;
  const booking = toBookingValues(job, timeZone);
  return { client, property, type, earliestDate, latestDate, notes, ...booking };
}

export function createJobFormValues({ date = null, crewId }) {
  return {
    client: null,
    property: null,
    type: 'install',
    date,
    startMinute: DEFAULT_START_MINUTE,
    endMinute: DEFAULT_START_MINUTE + DEFAULT_DURATION_MINUTES,
    durationMinutes: DEFAULT_DURATION_MINUTES,
    crewId: crewId ?? null,
    earliestDate: null,
    latestDate: null,
    notes: '',
  };
}

/** Converts a booking, and any other values beside it, to a request body. */
export function toBookingBody({ date, startMinute, endMinute, ...values }) {
  return {
    ...values,
    start: date && toWallClockTime(date, startMinute),
    end: date && toWallClockTime(date, endMinute),
  };
}

export function toJobBody({ client, property, ...values }) {
  return { ...toBookingBody(values), clientId: client.id, propertyId: property?.id ?? null };
}

/** A window that only holds the work follows its duration; a wider one grows only if it must. */
export function resizeWindow({ startMinute, endMinute, durationMinutes }, nextDurationMinutes) {
  const workEndMinute = startMinute + nextDurationMinutes;
  const hasSpareTime = endMinute - startMinute > durationMinutes;
  return hasSpareTime ? Math.max(endMinute, workEndMinute) : workEndMinute;
}

/**
 * Returns the first start from DEFAULT_START_MINUTE at which `durationMinutes` overlaps none of
 * `bookings`. For a full day it returns DEFAULT_START_MINUTE, and saving reports the conflict.
 */
export function findFreeStartMinute(bookings, durationMinutes) {
  const isFree = (minute) =>
    bookings.every(
      ({ startMinute, endMinute }) =>
        minute >= endMinute || minute + durationMinutes <= startMinute,
    );
  const freeMinutes = [DEFAULT_START_MINUTE, ...bookings.map(({ endMinute }) => endMinute)]
    .filter((minute) => minute >= DEFAULT_START_MINUTE && minute <= LATEST_PROPOSED_START_MINUTE)
    .filter(isFree);
  return freeMinutes.length > 0 ? Math.min(...freeMinutes) : DEFAULT_START_MINUTE;
}
