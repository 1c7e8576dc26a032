import * as yup from 'yup';
import { toWallClockTime } from '../../lib/dates';
import { correctionSchema } from './correctionForm';

export const newEntrySchema = correctionSchema.shape({
  userId: yup.string().required('Choose who worked'),
  job: yup.mixed().required('Choose a job'),
});

export function createEntryValues(date) {
  return {
    userId: null,
    job: null,
    clockInDate: date,
    clockIn: 8 * 60,
    clockOutDate: date,
    clockOut: 9 * 60,
    reason: '',
  };
}

export function buildNewEntry(values) {
  return {
    userId: values.userId,
    jobId: values.job.id,
    clockIn: toWallClockTime(values.clockInDate, values.clockIn),
    clockOut: toWallClockTime(values.clockOutDate, values.clockOut),
    reason: values.reason,
  };
}
