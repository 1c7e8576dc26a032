import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useCountMessagesQuery } from '../../../api/api';
import { IconButton } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';

export function InboxButton() {
  const navigation = useNavigation();
  const { data: counts } = useCountMessagesQuery();
  return (
    <IconButton
      icon={MessageCircle}
      label="Messages"
      unreadCount={counts?.unread}
      onPress={() => navigation.navigate(ROUTES.Inbox)}
    />
  );
}
