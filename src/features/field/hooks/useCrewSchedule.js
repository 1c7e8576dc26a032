import { useMemo } from 'react';
import { api } from '../../../api/api';
import { useProfile } from '../../../app/useProfile';
import { useSavedQuery } from '../../../offline/useSavedQuery';
import { mergeOperations } from '../mergeOperations';

/** A query for `QueryView`. Its data is a list of `{ job, work, syncStatus }` with queued work. */
export function useCrewSchedule() {
  const { user } = useProfile();
  const query = useSavedQuery(api.endpoints.getCrewSchedule);
  const { currentData: schedule, localOperations } = query;

  const items = useMemo(
    () => schedule?.items.map((item) => mergeOperations(item, localOperations, user)),
    [schedule, localOperations, user],
  );
  return { ...query, currentData: items };
}
