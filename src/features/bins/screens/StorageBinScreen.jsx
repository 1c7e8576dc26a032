import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import { View } from 'react-native';
import { useGetStorageBinQuery, useUpdateStorageBinMutation } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { showErrorToast } from '../../../api/showErrorToast';
import { useRefreshWithTags } from '../../../api/useRefreshWithTags';
import { useTimeZone } from '../../../app/useProfile';
import {
  Avatar,
  Button,
  Card,
  createThemedStyles,
  DetailRow,
  IconButton,
  MenuGroup,
  MenuRow,
  Screen,
  ScreenHeader,
  ScrollContent,
  StickyFooter,
  Text,
  useSheetState,
} from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { ROUTES } from '../../../navigation/routeNames';
import { BinBadges } from '../components/BinBadges';
import { BinHistory } from '../components/BinHistory';
import { BinIcon } from '../components/BinRow';
import { PrintLabelsSheet } from '../components/PrintLabelsSheet';
import { BIN_CONDITIONS, BIN_STATUSES, formatBinTitle } from '../describeBin';

function BinDetails({ bin }) {
  const styles = useStyles();
  const timeZone = useTimeZone();
  return (
    <Card>
      <DetailRow label="Shelf" value={bin.shelf || 'Not set'} />
      <DetailRow label="Condition" value={BIN_CONDITIONS[bin.condition].label} />
      {bin.movedAt && (
        <DetailRow
          label={BIN_STATUSES[bin.status].movementLabel}
          value={formatDate(bin.movedAt, timeZone)}
        />
      )}
      {Boolean(bin.contents) && (
        <View style={styles.contents}>
          <Text color="textSecondary">Contents</Text>
          <Text variant="bodyStrong" selectable>
            {bin.contents}
          </Text>
        </View>
      )}
    </Card>
  );
}

function BinContent({ bin, navigation, onRefresh }) {
  const styles = useStyles();
  const printSheet = useSheetState();
  const [updateBin] = useUpdateStorageBinMutation();
  const { id: propertyId, address, client } = bin.property;
  const isOut = bin.status === 'out';

  function toggleStatus() {
    const body = { status: isOut ? 'stored' : 'out' };
    return updateBin({ id: bin.id, body }).unwrap().catch(showErrorToast);
  }

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <View style={styles.hero}>
          <BinIcon bin={bin} size={64} />
          <Text role="heading" aria-level={2} variant="title" align="center">
            {formatBinTitle(bin)}
          </Text>
          <BinBadges bin={bin} />
        </View>
        <MenuGroup>
          <MenuRow
            leading={<Avatar name={client.name} size={36} />}
            title={client.name}
            subtitle={address}
            onPress={() =>
              navigation.navigate(ROUTES.PropertyDetail, { propertyId }, { pop: true })
            }
          />
        </MenuGroup>
        <BinDetails bin={bin} />
        <BinHistory binId={bin.id} />
      </ScrollContent>
      <StickyFooter style={styles.footer}>
        <Button
          label="Print label"
          icon={Printer}
          variant="secondary"
          style={styles.footerButton}
          onPress={() => printSheet.open(null)}
        />
        <Button
          label={isOut ? 'Put back' : 'Take out'}
          style={styles.footerButton}
          onPress={toggleStatus}
        />
      </StickyFooter>
      <PrintLabelsSheet
        key={printSheet.key}
        selection={{ binId: bin.id }}
        labelCount={1}
        isOpen={printSheet.isOpen}
        onClose={printSheet.close}
      />
    </>
  );
}

export function StorageBinScreen({ navigation, route }) {
  const query = useGetStorageBinQuery({ id: route.params.binId });
  const refreshQueries = useRefreshWithTags(query, ['storageBins']);

  function openForm() {
    navigation.navigate(ROUTES.StorageBinForm, { bin: query.currentData });
  }

  return (
    <Screen>
      <ScreenHeader
        title="Storage bin"
        onBack={navigation.goBack}
        actions={
          query.currentData && <IconButton icon={Pencil} label="Edit bin" onPress={openForm} />
        }
      />
      <QueryView query={query}>
        {(bin) => <BinContent bin={bin} navigation={navigation} onRefresh={refreshQueries} />}
      </QueryView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  hero: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  contents: { gap: 2, paddingVertical: 6 },
  footer: { flexDirection: 'row' },
  footerButton: { flex: 1, paddingHorizontal: spacing.sm },
}));
