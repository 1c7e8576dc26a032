import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { isTransientError } from '../api/ApiError';
import { useOperations } from './QueueProvider';
import { getResponseKey, selectSavedResponses } from './savedResponsesSlice';

/**
 * Runs a query of SAVED_ENDPOINTS, for `QueryView`. Its data is the last response that the device
 * stored, so it is also there after a start without a connection.
 *
 * `localOperations` are those that the response may lack: the unsent ones, and the ones that were
 * sent after it was requested. Merge them into the data by id.
 */
export function useSavedQuery(endpoint, args) {
  const { error, isFetching, refetch } = endpoint.useQuery(args);
  const key = getResponseKey(endpoint.name, args);
  const saved = useSelector((state) => selectSavedResponses(state)[key]);
  const operations = useOperations();
  const requestedAt = saved?.requestedAt ?? 0;

  const localOperations = useMemo(
    () => operations.filter(({ sentAt }) => !sentAt || Date.parse(sentAt) >= requestedAt),
    [operations, requestedAt],
  );

  // Poor signal is normal in the field, and the saved data is what the user works from.
  const isStale = Boolean(saved && error && isTransientError(error));
  return {
    currentData: saved?.data,
    error: isStale ? undefined : error,
    isStale,
    isFetching,
    refetch,
    requestedAt,
    localOperations,
  };
}
