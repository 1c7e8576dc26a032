import { useNavigation } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';
import { MenuGroup, MenuRow } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';

export function LoadListRow() {
  const navigation = useNavigation();
  return (
    <MenuGroup>
      <MenuRow
        icon={Truck}
        title="Load list"
        subtitle="What the truck needs"
        onPress={() => navigation.navigate(ROUTES.LoadList)}
      />
    </MenuGroup>
  );
}
