import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useTimeZone } from '../../../app/useProfile';
import { Avatar, Badge, Card, createThemedStyles, Text } from '../../../design-system';
import { formatDuration } from '../../../lib/timeOfDay';
import { ROUTES } from '../../../navigation/routeNames';
import { JOB_TYPES } from '../../jobs/jobTypes';
import {
  describeFlags,
  formatClockPeriod,
  getEntryBadge,
  isAwaitingReview,
} from '../describeEntry';

export function EntryCard({ entry }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const { user, job, minutes, reason } = entry;
  const badge = getEntryBadge(entry);

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate(ROUTES.TimeEntry, { entryId: entry.id })}
    >
      <Avatar name={user.name} size={40} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.body}>
            {user.name}
          </Text>
          {minutes !== null && (
            <Text variant="bodyStrong" tabular>
              {formatDuration(minutes)}
            </Text>
          )}
        </View>
        <Text variant="footnote" color="textSecondary" numberOfLines={1}>
          {`${JOB_TYPES[job.type].label} for ${job.client.name}`}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {formatClockPeriod(entry, timeZone)}
        </Text>
        {badge && (
          <View style={styles.review}>
            <Badge {...badge} />
            {isAwaitingReview(entry) && (
              <Text variant="footnote" numberOfLines={4}>
                {`${describeFlags(entry)}${reason && `\n“${reason}”`}`}
              </Text>
            )}
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  body: { flex: 1 },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  review: { alignItems: 'flex-start', gap: spacing.xs, marginTop: spacing.sm },
}));
