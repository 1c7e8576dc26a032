import { useNavigation } from '@react-navigation/native';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { MenuGroup, MenuRow } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';

/** The Dashboard's entry to the chat. */
export function AssistantCard() {
  const navigation = useNavigation();
  return (
    <MenuGroup>
      <MenuRow
        icon={WandSparkles}
        title="Ask Assistant"
        subtitle="Jobs, clients, money and stock"
        onPress={() => navigation.navigate(ROUTES.Assistant)}
      />
    </MenuGroup>
  );
}
