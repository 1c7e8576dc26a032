import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { ActivityIndicator, View } from 'react-native';
import { Notice } from '../components/Notice';
import { useBottomInset } from '../hooks/useBottomInset';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { EmptyView } from '../states/EmptyView';
import { ErrorView } from '../states/ErrorView';
import { ListSkeleton } from '../states/Skeleton';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';
import { StaggeredEntry } from './StaggeredEntry';

const FLOATING_BUTTON_CLEARANCE = 88;
const DEFAULT_NO_RESULTS = {
  icon: SearchX,
  title: 'No results',
  message: 'Try a different search or filter.',
};

function getItemId(item) {
  return item.id;
}

function ListPlaceholder({ isLoading, error, onRetry, isFiltered, empty, noResults }) {
  if (isLoading) return <ListSkeleton />;
  if (error) return <ErrorView error={error} onRetry={onRetry} />;
  if (isFiltered) return <EmptyView {...DEFAULT_NO_RESULTS} {...noResults} />;
  return <EmptyView {...empty} />;
}

/** `empty` and `noResults` hold EmptyView props; `isFiltered` selects between them. */
export function PagedList({
  items = [],
  renderItem,
  keyExtractor = getItemId,
  header,
  rowStyle,
  isLoading = false,
  isLoadingMore = false,
  isFiltered = false,
  error,
  empty,
  noResults,
  onRetry,
  onRefresh,
  onEndReached,
  ...props
}) {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const hasItems = items.length > 0;

  function handleEndReached() {
    if (hasItems && !isLoading && !isLoadingMore && !error) onEndReached?.();
  }

  return (
    <View style={styles.container}>
      {hasItems && Boolean(error) && (
        <View style={styles.row}>
          <Notice
            tone="warning"
            title="This list may be out of date"
            message={error.message}
            action={onRetry && { label: 'Retry', onPress: onRetry }}
          />
        </View>
      )}
      <FlashList
        data={items}
        keyExtractor={keyExtractor}
        renderItem={(info) => (
          <StaggeredEntry index={info.index} style={[styles.row, rowStyle]}>
            {renderItem(info)}
          </StaggeredEntry>
        )}
        ListHeaderComponent={header && <View style={styles.row}>{header}</View>}
        ListEmptyComponent={
          <View style={[styles.row, styles.placeholder]}>
            <ListPlaceholder
              isLoading={isLoading}
              error={error}
              onRetry={onRetry}
              isFiltered={isFiltered}
              empty={empty}
              noResults={noResults}
            />
          </View>
        }
        ListFooterComponent={
          isLoadingMore ? (
            <ActivityIndicator aria-label="Loading more" color={colors.primary} />
          ) : null
        }
        scrollEnabled={!isLoading}
        onEndReached={handleEndReached}
        onEndReachedThreshold={0.5}
        refreshControl={refreshControl}
        // The default keeps the scroll anchor, which hides a record inserted at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: hasItems ? 0 : 1,
          paddingTop: spacing.xs,
          paddingBottom: FLOATING_BUTTON_CLEARANCE + bottomInset,
        }}
        {...props}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ contentColumn, spacing }) => ({
  container: { flex: 1 },
  placeholder: { flexGrow: 1 },
  row: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
