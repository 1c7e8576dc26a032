import { useNavigation, useRoute } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { usePagedQuery } from '../../../api/usePagedQuery';
import {
  ChipGroup,
  FloatingAddButton,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../../design-system';

/** The list screen of a document `kind`. The route's `status` param holds the selected chip. */
export function DocumentList({
  kind,
  subtitle,
  filters,
  counts,
  onRefreshCounts,
  empty,
  renderItem,
}) {
  const navigation = useNavigation();
  const { status = 'all' } = useRoute().params ?? {};
  const [search, setSearch] = useState('');
  const documents = usePagedQuery(kind.endpoints.list, {
    status: status === 'all' ? undefined : status,
    search,
  });

  const pluralNoun = `${kind.noun.toLowerCase()}s`;
  const addAction = {
    label: `New ${kind.noun.toLowerCase()}`,
    icon: Plus,
    onPress: () => navigation.navigate(kind.editorRoute),
  };

  return (
    <Screen>
      <ScreenHeader
        large
        title={`${kind.noun}s`}
        subtitle={subtitle}
        count={counts?.all}
        onBack={navigation.goBack}
      >
        <SearchField
          label={`Search ${pluralNoun}`}
          placeholder="Client, address or number"
          onSearch={setSearch}
        />
        <ChipGroup
          scrollable
          label="Status"
          options={filters.map((filter) => ({ ...filter, count: counts?.[filter.value] }))}
          value={status}
          onChange={(value) => navigation.setParams({ status: value })}
        />
      </ScreenHeader>
      <PagedList
        {...documents}
        onRefresh={() => Promise.all([documents.onRefresh(), onRefreshCounts()])}
        renderItem={renderItem}
        isFiltered={Boolean(search) || status !== 'all'}
        empty={{ ...empty, action: addAction }}
        noResults={{ title: `No matching ${pluralNoun}`, message: 'Try another search or status.' }}
      />
      {counts?.all !== 0 && <FloatingAddButton {...addAction} />}
    </Screen>
  );
}
