import { useMemo } from 'react';
import { useGetScheduleQuery } from '../../../api/api';
import { addCalendarDays } from '../../../lib/dates';
import { useCrews } from '../../crews/useCrews';
import { DAYS_PER_WEEK, groupJobsByDate } from '../weeks';

/** Loads `weekCount` weeks from `fromDate`. A `crewId` that no longer exists filters nothing. */
export function useSchedule({ fromDate, weekCount, crewId }) {
  const toDate = addCalendarDays(fromDate, weekCount * DAYS_PER_WEEK - 1);
  const query = useGetScheduleQuery({ fromDate, toDate });
  const { crews } = useCrews();
  const crewsById = useMemo(
    () => Object.fromEntries(crews.map((item) => [item.id, item])),
    [crews],
  );
  const crew = crewsById[crewId];
  const jobs = query.data?.jobs;
  const jobsByDate = useMemo(
    () => groupJobsByDate((jobs ?? []).filter((job) => !crew || job.crewId === crew.id)),
    [jobs, crew],
  );
  return { query, crews, crewsById, crew, jobsByDate };
}
