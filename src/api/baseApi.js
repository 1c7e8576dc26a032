import { createApi } from '@reduxjs/toolkit/query/react';

/** The API without endpoints. Each store supplies its `apiClient` as the thunk extra argument. */
export const baseApi = createApi({
  baseQuery: (request, { extra, signal }) => extra.apiClient.sendRequest(request, signal),
  endpoints: () => ({}),
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // With the default, 'delayed', one slow upload would postpone every live update.
  invalidationBehavior: 'immediately',
});
