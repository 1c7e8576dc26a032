import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import { MenuRow } from '../components/MenuRow';
import { SearchField } from '../fields/SearchField';
import { useHaptics } from '../hooks/useHaptics';
import { EmptyView } from '../states/EmptyView';
import { ErrorView } from '../states/ErrorView';
import { ListSkeleton } from '../states/Skeleton';
import { useTheme } from '../theme/ThemeContext';
import { Sheet } from './Sheet';

function filterOptions(options, query) {
  const normalizedQuery = query.toLowerCase();
  return options.filter(({ label, description }) =>
    `${label} ${description ?? ''}`.toLowerCase().includes(normalizedQuery),
  );
}

/**
 * Single choice among `options` (`[{ value, label, description?, icon?, leading? }]`).
 * `searchable` filters `options` locally; with `onSearch` the caller filters them instead.
 */
export function OptionSheet({
  options,
  value,
  onSelect,
  onClose,
  searchable = false,
  onSearch,
  isLoading = false,
  error,
  onRetry,
  emptyMessage = 'Nothing to choose from yet',
  ...props
}) {
  const { colors, spacing } = useTheme();
  const haptics = useHaptics();
  const [query, setQuery] = useState('');
  const hasSearch = searchable || Boolean(onSearch);
  const visibleOptions = onSearch ? options : filterOptions(options, query);

  function handleSearch(nextQuery) {
    setQuery(nextQuery);
    onSearch?.(nextQuery);
  }

  function handleClose() {
    handleSearch('');
    onClose();
  }

  function handleSelect(option) {
    haptics.trigger('selection');
    handleClose();
    onSelect(option.value, option);
  }

  function renderPlaceholder() {
    if (isLoading) return <ListSkeleton rowCount={3} style={{ paddingHorizontal: spacing.lg }} />;
    if (error) return <ErrorView compact error={error} onRetry={onRetry} />;
    if (query)
      return (
        <EmptyView compact icon={SearchX} title="No results" message="Try a different search." />
      );
    return <EmptyView compact title={emptyMessage} />;
  }

  return (
    <Sheet
      onClose={handleClose}
      padded={false}
      fullHeight={hasSearch}
      header={hasSearch && <SearchField onSearch={handleSearch} />}
      {...props}
    >
      {visibleOptions.length === 0 ? (
        renderPlaceholder()
      ) : (
        <View role="radiogroup" aria-label={props.title}>
          {visibleOptions.map((option) => (
            <MenuRow
              key={String(option.value)}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              leading={option.leading}
              trailing={
                option.value === value && (
                  <Check size={20} color={colors.primary} strokeWidth={2.5} />
                )
              }
              onPress={() => handleSelect(option)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
