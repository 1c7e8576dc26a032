import { isTransientError } from '../../../api/ApiError';
import { QueryView } from '../../../api/QueryView';
import { showErrorToast } from '../../../api/showErrorToast';
import { Screen, ScreenHeader } from '../../../design-system';

/**
 * A QueryView for a full-bleed page, `children(data, refresh)`. Its other states get a plain header.
 * `refresh` is for pull to refresh, and reports a failure in a toast.
 */
export function PortalQueryView({ query, title, onBack, children }) {
  const { currentData, error } = query;
  const isRefused = Boolean(error) && !isTransientError(error);

  function refresh() {
    return query.refetch().unwrap().catch(showErrorToast);
  }

  if (currentData && !isRefused) return children(currentData, refresh);
  return (
    <Screen>
      <ScreenHeader title={title} onBack={onBack} />
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
