import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { IconButton } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { useUnpinnedCount } from '../hooks/useUnpinnedProperties';

/** The buttons in the header of the client list. */
export function ClientListActions() {
  const navigation = useNavigation();
  const unpinnedCount = useUnpinnedCount();
  return (
    <>
      {unpinnedCount > 0 && (
        <IconButton
          icon={MapPinPlus}
          label="Needs a map pin"
          onPress={() => navigation.navigate(ROUTES.UnpinnedProperties)}
        />
      )}
      <IconButton
        icon={FileUp}
        label="Import clients"
        onPress={() => navigation.navigate(ROUTES.ImportClients)}
      />
    </>
  );
}
