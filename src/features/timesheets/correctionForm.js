import * as yup from 'yup';
import { textSchema } from '../../forms/fieldSchemas';
import { getMinuteOfDay, toCalendarDate, toWallClockTime } from '../../lib/dates';

export const correctionSchema = yup.object({
  reason: textSchema.required('Say why, for the record'),
});

/** `clockIn` and `clockOut` are minutes of the day, named so that server errors appear on them. */
export function getCorrectionValues({ clockIn, clockOut }, timeZone) {
  const end = clockOut ?? clockIn;
  return {
    clockInDate: toCalendarDate(clockIn, timeZone),
    clockIn: getMinuteOfDay(clockIn, timeZone),
    clockOutDate: toCalendarDate(end, timeZone),
    clockOut: getMinuteOfDay(end, timeZone),
    reason: '',
  };
}

/** Sends only the changed times, so that the other keeps its seconds or stays open. */
export function buildCorrection(values, entry, timeZone) {
  const initialValues = getCorrectionValues(entry, timeZone);
  const body = { reason: values.reason, version: entry.version };
  for (const name of ['clockIn', 'clockOut']) {
    const time = toWallClockTime(values[`${name}Date`], values[name]);
    const initialTime = toWallClockTime(initialValues[`${name}Date`], initialValues[name]);
    if (time !== initialTime) body[name] = time;
  }
  return body;
}
