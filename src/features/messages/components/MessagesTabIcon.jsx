import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';
import { useCountPortalMessagesQuery } from '../../../api/api';
import { CountBadge } from '../../../design-system';

export function MessagesTabIcon({ color, size }) {
  const { data: counts } = useCountPortalMessagesQuery();
  return (
    <View>
      <MessageCircle color={color} size={size} />
      <CountBadge count={counts?.unread} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: -6, left: 14 } });
