import Plus from 'lucide-react-native/icons/plus';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { QueryView } from '../../../api/QueryView';
import {
  EmptyView,
  FormSkeleton,
  Screen,
  ScreenHeader,
  useSheetState,
} from '../../../design-system';
import { LocationSheet } from '../components/LocationSheet';
import { MovementForm } from '../components/MovementForm';
import { useIsOffice } from '../hooks/useIsOffice';
import { useLocationsQuery } from '../hooks/useLocationsQuery';
import { MOVEMENT_FORMS } from '../movementForms';

export function StockMovementScreen({ navigation, route }) {
  const { kind, ...preset } = route.params;
  const config = MOVEMENT_FORMS[kind];
  const isOffice = useIsOffice();
  const query = useLocationsQuery();
  const sheet = useSheetState();

  function renderContent({ items: locations }) {
    if (locations.length >= config.locationFields.length) {
      return <MovementForm config={config} locations={locations} preset={preset} />;
    }
    const addAction = { label: 'Add location', icon: Plus, onPress: () => sheet.open(null) };
    return (
      <EmptyView
        icon={Warehouse}
        title={locations.length === 0 ? 'No locations yet' : 'A transfer needs two locations'}
        message={`${isOffice ? 'Add' : 'Ask the office to add'} your warehouse and each truck that carries stock.`}
        action={isOffice ? addAction : undefined}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={config.title} onBack={navigation.goBack} />
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {renderContent}
      </QueryView>
      <LocationSheet key={sheet.key} location={null} isOpen={sheet.isOpen} onClose={sheet.close} />
    </Screen>
  );
}
