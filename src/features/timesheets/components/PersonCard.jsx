import { View } from 'react-native';
import { Avatar, Card, createThemedStyles, Text } from '../../../design-system';
import { formatDuration } from '../../../lib/timeOfDay';

const DAY_LABELS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** 150 becomes "2:30". */
function formatShortDuration(minutes) {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

export function PersonCard({ person: { user, minutes, dailyMinutes }, onPress }) {
  const styles = useStyles();
  return (
    <Card
      aria-label={`${user.name}, ${formatDuration(minutes)}`}
      style={styles.card}
      onPress={onPress}
    >
      <View style={styles.titleRow}>
        <Avatar name={user.name} size={36} />
        <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {user.name}
        </Text>
        <Text variant="bodyStrong" tabular>
          {formatDuration(minutes)}
        </Text>
      </View>
      <View style={styles.days}>
        {dailyMinutes.map((dayMinutes, index) => (
          <View key={DAY_LABELS[index]} style={[styles.day, dayMinutes > 0 && styles.workedDay]}>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.1}>
              {DAY_LABELS[index]}
            </Text>
            <Text
              variant="captionStrong"
              color={dayMinutes > 0 ? 'primary' : 'textTertiary'}
              maxFontSizeMultiplier={1.1}
              tabular
            >
              {dayMinutes > 0 ? formatShortDuration(dayMinutes) : '–'}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.md, padding: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  days: { flexDirection: 'row', gap: 2 },
  day: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: radii.small },
  workedDay: { backgroundColor: colors.primaryTint },
}));
