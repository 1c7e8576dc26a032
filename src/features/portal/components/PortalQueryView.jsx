import { View } from 'react-native';
import { isTransientError } from '../../../api/ApiError';
import { showErrorToast } from '../../../api/showErrorToast';
import { ErrorView, ListSkeleton, Screen, ScreenHeader } from '../../../design-system';
import { PortalHero } from './PortalHero';
import { PortalPage } from './PortalPage';

/**
 * A QueryView for a full-bleed page, `children(data, refresh)`. `refresh` is for pull to refresh,
 * and reports a failure in a toast. `hasPicture` reserves the picture's space while loading.
 */
export function PortalQueryView({ query, title, hasPicture = true, onBack, children }) {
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
  return (
    <PortalPage
      hero={<PortalHero picture={hasPicture && <View />} title={title} onBack={onBack} />}
    >
      <ListSkeleton rowCount={3} />
    </PortalPage>
  );
}
