import { View } from 'react-native';
import { DetailSkeleton, ErrorView, Notice, useTheme } from '../design-system';
import { isTransientError } from './ApiError';

function StaleDataNotice({ error, onRetry }) {
  const { contentColumn, spacing } = useTheme();
  return (
    <View style={[contentColumn, { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }]}>
      <Notice
        tone="warning"
        title="This may be out of date"
        message={error.message}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </View>
  );
}

/**
 * Renders a query hook's result as a skeleton, an error with Retry, or `children(data)`.
 *
 * Cached data stays visible, and mounted, when a refetch fails for a transient reason. A refusal
 * such as 404 replaces it, because the record is gone or no longer the user's to see.
 */
export function QueryView({ query, skeleton = <DetailSkeleton />, children }) {
  const { currentData, error, isFetching, refetch } = query;
  const hasData = currentData !== undefined;
  const hasFailed = Boolean(error) && !isFetching;

  if (hasFailed && !(hasData && isTransientError(error))) {
    return <ErrorView error={error} onRetry={refetch} />;
  }
  if (!hasData) return skeleton;

  return (
    <>
      {hasFailed && <StaleDataNotice error={error} onRetry={refetch} />}
      {children(currentData)}
    </>
  );
}
