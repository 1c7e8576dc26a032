import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { View } from 'react-native';
import { usePreviewRenewalsQuery } from '../../../api/api';
import {
  Button,
  createThemedStyles,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  Text,
  useSheetState,
} from '../../../design-system';
import { OfferRow } from '../components/OfferRow';
import { OfferSheet } from '../components/OfferSheet';
import { SendRenewalsFooter } from '../components/SendRenewalsFooter';
import { describeOmittedHomes, describeTerms, filterOffers } from '../offerSummary';

/** Every offer starts selected, so the state holds the ids that the user has cleared. */
function useOfferSelection() {
  const [excludedIds, setExcludedIds] = useState(() => new Set());

  function setSelected(offers, isSelected) {
    const nextIds = new Set(excludedIds);
    offers.forEach(({ id }) => (isSelected ? nextIds.delete(id) : nextIds.add(id)));
    setExcludedIds(nextIds);
  }

  return { isSelected: ({ id }) => !excludedIds.has(id), setSelected };
}

export function RenewalReviewScreen({ navigation, route }) {
  const { terms, notes } = route.params;
  const styles = useStyles();
  const { data: preview, error, isFetching, refetch } = usePreviewRenewalsQuery(terms);
  const [search, setSearch] = useState('');
  const { isSelected, setSelected } = useOfferSelection();
  const offerSheet = useSheetState();
  const offers = preview?.offers ?? [];
  const selectedOffers = offers.filter(isSelected);
  const visibleOffers = filterOffers(offers, search);
  const isAllSelected = visibleOffers.every(isSelected);
  const omittedHomes = preview && describeOmittedHomes(preview);

  const header = visibleOffers.length > 0 && (
    <>
      <View style={styles.selection}>
        <Text variant="bodyStrong" aria-live="polite">
          {`${selectedOffers.length} of ${offers.length} selected`}
        </Text>
        <Button
          variant="ghost"
          size="small"
          label={isAllSelected ? 'Clear all' : 'Select all'}
          onPress={() => setSelected(visibleOffers, !isAllSelected)}
        />
      </View>
      {omittedHomes && (
        <Text variant="footnote" color="textSecondary">
          {omittedHomes}
        </Text>
      )}
    </>
  );

  return (
    <Screen>
      <ScreenHeader title="Choose homes" subtitle={describeTerms(terms)} onBack={navigation.goBack}>
        <SearchField placeholder="Search name or address" onSearch={setSearch} />
      </ScreenHeader>
      <PagedList
        items={visibleOffers}
        header={header || undefined}
        isLoading={isFetching && !preview}
        isFiltered={Boolean(search)}
        error={isFetching ? undefined : error}
        onRetry={refetch}
        onRefresh={refetch}
        empty={{
          icon: CircleCheck,
          title: 'No homes left to renew',
          message: omittedHomes ?? 'Homes appear here after a signed season or an imported price.',
        }}
        renderItem={({ item }) => (
          <OfferRow
            offer={item}
            isSelected={isSelected(item)}
            onToggle={() => setSelected([item], !isSelected(item))}
            onOpen={() => offerSheet.open(item)}
          />
        )}
      />
      {offers.length > 0 && (
        <SendRenewalsFooter offers={selectedOffers} terms={terms} notes={notes} />
      )}
      <OfferSheet
        offer={offerSheet.subject}
        isOpen={offerSheet.isOpen}
        onClose={offerSheet.close}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(() => ({
  selection: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
