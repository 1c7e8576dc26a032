import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Card, MenuRow } from '../../../design-system';
import { formatQuantity } from '../../../lib/numbers';
import { ROUTES } from '../../../navigation/routeNames';
import { useUnpinnedCount } from '../hooks/useUnpinnedProperties';

/** Renders nothing when every property has a pin. */
export function UnpinnedPropertiesRow() {
  const navigation = useNavigation();
  const count = useUnpinnedCount();
  if (count === 0) return null;

  return (
    <Card padded={false}>
      <MenuRow
        icon={MapPinOff}
        tone="warning"
        title="Needs a map pin"
        subtitle="For routes and clock-in"
        value={formatQuantity(count)}
        onPress={() => navigation.navigate(ROUTES.UnpinnedProperties)}
      />
    </Card>
  );
}
