import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTimeZone } from '../../../app/useProfile';
import { Avatar, Card, CountBadge, createThemedStyles, Text } from '../../../design-system';
import { formatRecentTime } from '../../../lib/dates';
import { ROUTES } from '../../../navigation/routeNames';
import { selectDraft } from '../messagesSlice';

/** An unread message takes precedence over the user's draft. */
function formatPreview({ preview, isLastFromClient }, { draftText, unreadCount }) {
  if (draftText && unreadCount === 0) return `Draft: ${draftText}`;
  return isLastFromClient ? preview : `You: ${preview}`;
}

export function ThreadRow({ thread: { client, unreadCount, ...thread } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const time = formatRecentTime(thread.lastMessageAt, useTimeZone());
  const draft = useSelector((state) => selectDraft(state, client.id));
  const preview = formatPreview(thread, { draftText: draft.body.trim(), unreadCount });
  const isUnread = unreadCount > 0;
  const labelParts = [client.name, isUnread && `${unreadCount} unread`, preview, time];

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate(ROUTES.Thread, { clientId: client.id })}
      style={styles.card}
    >
      <Avatar name={client.name} />
      <View style={styles.fill}>
        <View style={styles.line}>
          <Text variant="subheading" numberOfLines={1} style={styles.fill}>
            {client.name}
          </Text>
          <Text
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? 'primary' : 'textTertiary'}
          >
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text color={isUnread ? 'text' : 'textSecondary'} numberOfLines={2} style={styles.fill}>
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
}));
