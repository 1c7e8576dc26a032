import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { api, useGetImportQuery } from '../../../api/api';
import { getTagsForEntity } from '../../../api/cacheTags';

const PROGRESS_POLL_INTERVAL_MS = 700;

/** Reads an import, and polls it while a step is pending, since progress has no live event. */
export function useImportQuery(id) {
  const dispatch = useDispatch();
  const { status, step } = api.endpoints.getImport.useQueryState({ id }).data ?? {};
  const isPending = status === 'pending';
  const wasPendingRef = useRef(false);

  // Polling can see the end of a step whose live event was lost.
  useEffect(() => {
    if (wasPendingRef.current && !isPending) {
      const entityType = step === 'commit' ? 'clientImport' : 'importPreview';
      dispatch(api.util.invalidateTags(getTagsForEntity(entityType)));
    }
    wasPendingRef.current = isPending;
  }, [dispatch, isPending, step]);

  return useGetImportQuery({ id }, { pollingInterval: isPending ? PROGRESS_POLL_INTERVAL_MS : 0 });
}
