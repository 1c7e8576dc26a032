import { View } from 'react-native';
import { useTimeZone } from '../../../app/useProfile';
import { Card, createThemedStyles, IconTile, Text } from '../../../design-system';
import { formatRecentTime } from '../../../lib/dates';
import { getNotificationKind } from '../notificationKinds';

export function NotificationRow({ notification, onPress }) {
  const styles = useStyles();
  const { title, body, readAt } = notification;
  const { icon, tone } = getNotificationKind(notification);
  const time = formatRecentTime(notification.createdAt, useTimeZone());

  return (
    <Card
      aria-label={[!readAt && 'Unread', title, body, time].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <IconTile icon={icon} tone={tone} size={40} />
      <View style={styles.texts}>
        <Text variant={readAt ? 'body' : 'bodyStrong'}>{title}</Text>
        {Boolean(body) && (
          <Text variant="footnote" color="textSecondary" numberOfLines={4}>
            {body}
          </Text>
        )}
        <Text variant="caption" color="textTertiary">
          {time}
        </Text>
      </View>
      {!readAt && <View style={styles.unreadDot} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
  unreadDot: {
    width: 9,
    height: 9,
    marginTop: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
