import { skipToken } from '@reduxjs/toolkit/query';
import { api } from '../../../api/api';
import { useFullList } from '../../../api/useFullList';
import { useTimeZone } from '../../../app/useProfile';
import { findFreeStartMinute, toBookingValues } from '../schemas';

/**
 * Returns the first free start of the crew `crewId` on `date`, ignoring the job `jobId`. It is
 * undefined without a crew or a date, and until that day's jobs have loaded.
 */
export function useFreeStartMinute({ jobId, date, crewId, durationMinutes }) {
  const timeZone = useTimeZone();
  const { currentData: jobs } = useFullList(
    api.endpoints.listJobs,
    date && crewId ? { date, crewId } : skipToken,
  );
  if (!jobs) return undefined;

  const bookings = jobs.items
    .filter(({ id }) => id !== jobId)
    .map((job) => toBookingValues(job, timeZone));
  return findFreeStartMinute(bookings, durationMinutes);
}
