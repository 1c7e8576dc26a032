import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useCountNotificationsQuery } from '../../../api/api';
import { IconButton } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';

export function NotificationsButton() {
  const navigation = useNavigation();
  const { data: counts } = useCountNotificationsQuery();
  return (
    <IconButton
      icon={Bell}
      label="Notifications"
      unreadCount={counts?.unread}
      onPress={() => navigation.navigate(ROUTES.Notifications)}
    />
  );
}
