import { api, useGetPropertyCountsQuery } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';

export function useUnpinnedProperties() {
  return usePagedQuery(api.endpoints.listProperties, { needsPin: true });
}

export function useUnpinnedCount() {
  return useGetPropertyCountsQuery().data?.needsPin ?? 0;
}
