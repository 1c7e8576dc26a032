import { Fragment } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { EmptyView } from '../states/EmptyView';
import { ErrorView } from '../states/ErrorView';
import { ListSkeleton } from '../states/Skeleton';
import { useTheme } from '../theme/ThemeContext';

/** A paged list inside another scroll view, where a virtualized list cannot be nested. */
export function InlineList({
  items,
  renderItem,
  empty,
  gap,
  error,
  hasMore,
  isLoading,
  isLoadingMore,
  onEndReached,
  onRetry,
}) {
  const { spacing } = useTheme();

  if (isLoading) return <ListSkeleton rowCount={3} />;
  if (items.length === 0) {
    return error ? (
      <ErrorView compact error={error} onRetry={onRetry} />
    ) : (
      <EmptyView compact {...empty} />
    );
  }

  return (
    <View style={{ gap: gap ?? spacing.md }}>
      {items.map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {error && (
        <Notice
          tone="warning"
          title="This list may be out of date"
          message={error.message}
          action={{ label: 'Retry', onPress: onRetry }}
        />
      )}
      {hasMore && !error && (
        <Button label="Show more" variant="ghost" loading={isLoadingMore} onPress={onEndReached} />
      )}
    </View>
  );
}
