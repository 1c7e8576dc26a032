import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { IconButton } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';

export function SearchButton() {
  const navigation = useNavigation();
  return (
    <IconButton icon={Search} label="Search" onPress={() => navigation.navigate(ROUTES.Search)} />
  );
}
