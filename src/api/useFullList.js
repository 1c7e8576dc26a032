import { skipToken } from '@reduxjs/toolkit/query';
import { api } from './api';

/**
 * Loads every page of a generated list endpoint as one query whose data is `{ items }`. It is for
 * pickers and sections; a screen's main list uses `usePagedQuery`. `args` may be `skipToken`.
 */
export function useFullList(endpoint, args = {}) {
  return api.useListAllQuery(
    args === skipToken ? skipToken : { endpointName: endpoint.name, args },
  );
}
