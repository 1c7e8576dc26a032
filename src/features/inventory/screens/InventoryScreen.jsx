import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, createThemedStyles, Screen, ScreenHeader, TabStrip } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { DemandTab } from '../components/DemandTab';
import { HistoryTab } from '../components/HistoryTab';
import { ItemsTab } from '../components/ItemsTab';
import { LocationsTab } from '../components/LocationsTab';
import { useIsOffice } from '../hooks/useIsOffice';

const TABS = [
  { value: 'items', label: 'Items' },
  { value: 'demand', label: 'Needed', isOfficeOnly: true },
  { value: 'history', label: 'History' },
  { value: 'locations', label: 'Locations', isOfficeOnly: true },
];

/** A tab for crews, and a stack screen for the office. */
export function InventoryScreen({ navigation, route }) {
  const styles = useStyles();
  const isOffice = useIsOffice();
  const [tab, setTab] = useState('items');
  const [filter, setFilter] = useState(route.params?.filter ?? 'all');

  return (
    <Screen>
      <ScreenHeader
        large
        title="Inventory"
        onBack={isOffice ? navigation.goBack : undefined}
        actions={
          <Button
            label="Transfer"
            icon={ArrowLeftRight}
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate(ROUTES.StockMovement, { kind: 'transfer' })}
          />
        }
      />
      <TabStrip
        tabs={TABS.filter(({ isOfficeOnly }) => isOffice || !isOfficeOnly)}
        value={tab}
        onChange={setTab}
      />
      <View style={styles.content}>
        {tab === 'items' && <ItemsTab filter={filter} onChangeFilter={setFilter} />}
        {tab === 'demand' && <DemandTab />}
        {tab === 'history' && <HistoryTab />}
        {tab === 'locations' && <LocationsTab />}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flex: 1, paddingTop: spacing.sm },
}));
