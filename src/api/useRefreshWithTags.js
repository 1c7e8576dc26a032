import { useDispatch } from 'react-redux';
import { api } from './api';

/** Returns `onRefresh` for a screen whose child components run their own queries, under `tags`. */
export function useRefreshWithTags(query, tags) {
  const dispatch = useDispatch();
  return function refreshQueries() {
    dispatch(api.util.invalidateTags(tags));
    return query.refetch();
  };
}
