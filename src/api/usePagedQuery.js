import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { api } from './api';

/**
 * Pages through a generated list endpoint and returns the props of `PagedList`:
 *
 *     const clients = usePagedQuery(api.endpoints.listClients, { status, search });
 *
 * After an invalidation, every loaded page is refetched in order with fresh cursors, so rows are
 * neither repeated nor skipped. Pass `skipToken` as `args` to send no request.
 */
export function usePagedQuery(endpoint, args = {}) {
  const query = api.useListPagesInfiniteQuery(
    args === skipToken ? skipToken : { endpointName: endpoint.name, args },
  );

  // `data` holds the previous arguments' rows while new ones load, which keeps a search from
  // flickering. After a failure those rows would be wrong for the current arguments.
  const pages = (query.isError ? query.currentData : query.data)?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return {
    items,
    error: query.isFetching ? undefined : query.error,
    isLoading: query.isFetching && items.length === 0 && !query.currentData,
    isLoadingMore: query.isFetchingNextPage,
    hasMore: query.hasNextPage,
    onEndReached: loadNextPage,
    onRefresh: query.refetch,
    onRetry: query.isFetchNextPageError ? loadNextPage : query.refetch,
  };
}
