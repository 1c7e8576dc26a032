import { createApi } from '@reduxjs/toolkit/query/react';

/** The API without endpoints. Each store supplies its `apiClient` as the thunk extra argument. */
export const baseApi = createApi({
  baseQuery: (request, { extra, signal }) => extra.apiClient.sendRequest(request, signal),
  endpoints: () => ({}),
  // A screen that was seen before opens from the cache. A signed media URL outlasts this time.
  keepUnusedDataFor: 30 * 60,
  // Data of this age is shown and refetched, since "today" and "overdue" change with no event.
  refetchOnMountOrArgChange: 5 * 60,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // With the default, 'delayed', one slow upload would postpone every live update.
  invalidationBehavior: 'immediately',
});
