import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { useConfirmPinMutation } from '../../../api/api';
import { MenuGroup, MenuRow, Section, showToast } from '../../../design-system';
import { usePendingAction } from '../../../forms/usePendingAction';
import { hasCoordinates } from '../../properties/coordinates';
import { useIsAdmin } from '../../settings/hooks/useIsAdmin';

export function ClockInLocation({ entry }) {
  const { Map: MapView } = useAdapters();
  const isAdmin = useIsAdmin();
  const [confirmPin] = useConfirmPinMutation();
  const { pendingAction, runAction } = usePendingAction();
  if (!hasCoordinates(entry)) return null;

  const { property } = entry.job;
  const canSetPin = isAdmin && Boolean(property) && !hasCoordinates(property);
  const pins = [{ id: 'clockIn', lat: entry.lat, lng: entry.lng }];

  async function savePin() {
    await confirmPin({ id: entry.id }).unwrap();
    showToast({ tone: 'success', message: 'Map pin saved' });
  }

  return (
    <Section title="Where they clocked in">
      <MenuGroup>
        <MapView pins={pins} interactive={false} style={styles.map} />
        {canSetPin && (
          <MenuRow
            icon={MapPin}
            title="Use as the property's map pin"
            subtitle="Later clock-ins are measured from here."
            disabled={Boolean(pendingAction)}
            onPress={() => runAction('savePin', savePin)}
          />
        )}
      </MenuGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ map: { height: 180 } });
