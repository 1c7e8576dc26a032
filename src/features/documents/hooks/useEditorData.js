import { skipToken } from '@reduxjs/toolkit/query';
import { api, useGetClientQuery, useGetCompanyQuery, useGetPropertyQuery } from '../../../api/api';
import { combineQueries } from '../../../api/combineQueries';
import { useFullList } from '../../../api/useFullList';

/**
 * Loads everything that the editor's initial values depend on, as one query for `QueryView`.
 * `sourceQuery` is the document to edit or copy, and is skipped for a blank one.
 */
export function useEditorData(sourceQuery, { clientId: initialClientId, propertyId }) {
  const propertyQuery = useGetPropertyQuery(propertyId ? { id: propertyId } : skipToken);
  const clientId =
    sourceQuery.currentData?.clientId ?? initialClientId ?? propertyQuery.currentData?.clientId;

  const query = combineQueries({
    source: sourceQuery,
    company: useGetCompanyQuery(),
    products: useFullList(api.endpoints.listProducts),
    projectTypes: useFullList(api.endpoints.listProjectTypes),
    client: useGetClientQuery(clientId ? { id: clientId } : skipToken),
    property: propertyQuery,
  });
  // Once the form is shown, a failed refetch must not cover or unmount the user's input.
  return query.currentData ? { ...query, error: undefined } : query;
}
