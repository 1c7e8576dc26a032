import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { api } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import {
  ChipGroup,
  createThemedStyles,
  FloatingAddButton,
  PagedList,
  SearchField,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { useIsOffice } from '../hooks/useIsOffice';
import { useLocationsQuery } from '../hooks/useLocationsQuery';
import { getLocationOptions } from '../stock';
import { ItemRow } from './ItemRow';

const GENERAL_FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'low', label: 'Low stock' },
];

const FILTERED_EMPTY_STATES = {
  low: {
    icon: CircleCheck,
    title: 'Nothing is running low',
    message: 'An item appears here when it drops to its low-stock level.',
  },
  location: {
    icon: Package,
    title: 'Nothing here',
    message: 'Transfer stock to this location to see it here.',
  },
};

/** `filter` is 'all', 'low' or a location's id. */
export function ItemsTab({ filter, onChangeFilter }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffice = useIsOffice();
  const [search, setSearch] = useState('');
  const locations = useLocationsQuery().data?.items ?? [];
  const locationId = GENERAL_FILTERS.some(({ value }) => value === filter) ? undefined : filter;
  const items = usePagedQuery(api.endpoints.listInventoryItems, {
    search,
    locationId,
    lowStock: filter === 'low',
  });

  // The empty state has its own button, so the floating one is hidden.
  const hasNoItems = filter === 'all' && !search && items.items.length === 0;

  function openNewItem() {
    navigation.navigate(ROUTES.InventoryItemForm);
  }

  function getEmptyState() {
    if (filter !== 'all') return FILTERED_EMPTY_STATES[locationId ? 'location' : 'low'];
    return {
      icon: Package,
      title: 'No items yet',
      message: isOffice
        ? 'Add the lights, clips and cords that you keep in stock.'
        : 'Items appear here once the office adds them.',
      action: isOffice ? { label: 'Add item', icon: Plus, onPress: openNewItem } : undefined,
    };
  }

  return (
    <>
      <View style={styles.filters}>
        <SearchField label="Search items" placeholder="Name or SKU" onSearch={setSearch} />
        <ChipGroup
          scrollable
          label="Show"
          options={[...GENERAL_FILTERS, ...getLocationOptions(locations)]}
          value={filter}
          onChange={onChangeFilter}
        />
      </View>
      <PagedList
        {...items}
        renderItem={({ item }) => <ItemRow item={item} locationId={locationId} />}
        empty={getEmptyState()}
        isFiltered={Boolean(search)}
      />
      {isOffice && !hasNoItems && <FloatingAddButton label="New item" onPress={openNewItem} />}
    </>
  );
}

const useStyles = createThemedStyles(({ contentColumn, spacing }) => ({
  filters: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
}));
