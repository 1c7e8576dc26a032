import { isTransientError } from '../../../api/ApiError';
import { showErrorToast } from '../../../api/showErrorToast';
import { ErrorView, Screen, ScreenHeader } from '../../../design-system';
import { PortalSkeleton } from './PortalSkeleton';

/**
 * A QueryView for a full-bleed page, `children(data, refresh)`. `refresh` is for pull to refresh,
 * and reports a failure in a toast. `hasPicture` goes to PortalSkeleton.
 */
export function PortalQueryView({ query, title, hasPicture, onBack, children }) {
  const { currentData, error, isFetching, refetch } = query;
  const isRefused = Boolean(error) && !isTransientError(error);

  function refresh() {
    return refetch().unwrap().catch(showErrorToast);
  }

  if (currentData && !isRefused) return children(currentData, refresh);
  if (error && !isFetching) {
    return (
      <Screen role="main">
        <ScreenHeader title={title} onBack={onBack} />
        <ErrorView error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return <PortalSkeleton title={title} hasPicture={hasPicture} onBack={onBack} />;
}
