import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { api, useGetStorageBinCountsQuery } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import {
  ChipGroup,
  FloatingAddButton,
  IconButton,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  useSheetState,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { BinCard } from '../components/BinRow';
import { PrintLabelsSheet } from '../components/PrintLabelsSheet';
import { BIN_STATUSES, listOptions } from '../describeBin';

const FILTERS = [
  { value: 'all', label: 'All' },
  ...listOptions(BIN_STATUSES),
  { value: 'damaged', label: 'Damaged' },
];
const EMPTY = {
  icon: Archive,
  title: 'No bins yet',
  message: "Give each client's lights a numbered bin, and find them in seconds next season.",
};
const NO_RESULTS = { title: 'No matching bins', message: 'Try another search or filter.' };

function renderBin({ item }) {
  return <BinCard bin={item} />;
}

export function StorageBinsScreen({ navigation }) {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState('all');
  const printSheet = useSheetState();
  const bins = usePagedQuery(api.endpoints.listStorageBins, { search, filter });
  const { data: counts, refetch: refetchCounts } = useGetStorageBinCountsQuery({ search });
  const labelCount = counts?.[filter] ?? 0;
  const addAction = {
    label: 'New bin',
    icon: Plus,
    onPress: () => navigation.navigate(ROUTES.StorageBinForm),
  };

  return (
    <Screen>
      <ScreenHeader
        large
        title="Storage bins"
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon={Printer}
            label="Print labels"
            disabled={labelCount === 0}
            onPress={() => printSheet.open(null)}
          />
        }
      >
        <SearchField
          label="Search bins"
          placeholder="Bin, shelf, client or contents"
          onSearch={setSearch}
        />
        <ChipGroup
          scrollable
          label="Filter"
          options={FILTERS.map((option) => ({ ...option, count: counts?.[option.value] }))}
          value={filter}
          onChange={setFilter}
        />
      </ScreenHeader>
      <PagedList
        {...bins}
        onRefresh={() => Promise.all([bins.onRefresh(), refetchCounts()])}
        renderItem={renderBin}
        isFiltered={Boolean(search) || filter !== 'all'}
        empty={{ ...EMPTY, action: addAction }}
        noResults={NO_RESULTS}
      />
      {(counts?.all !== 0 || Boolean(search)) && <FloatingAddButton {...addAction} />}
      <PrintLabelsSheet
        key={printSheet.key}
        selection={{ search, filter }}
        labelCount={labelCount}
        isOpen={printSheet.isOpen}
        onClose={printSheet.close}
      />
    </Screen>
  );
}
