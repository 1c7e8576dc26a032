import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useTimeZone } from '../../../app/useProfile';
import { Avatar, Badge, Card, createThemedStyles, IconTile, Text } from '../../../design-system';
import { formatDuration } from '../../../lib/timeOfDay';
import { ROUTES } from '../../../navigation/routeNames';
import { formatJobTitle } from '../../jobs/jobText';
import { JOB_TYPES } from '../../jobs/jobTypes';
import {
  describeFlags,
  formatClockPeriod,
  getEntryBadge,
  isAwaitingReview,
} from '../describeEntry';

/** In one person's list, `showUser` is false and the job's client leads the card. */
export function EntryCard({ entry, showUser = true }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const { user, job, minutes, reason } = entry;
  const jobType = JOB_TYPES[job.type];
  const badge = getEntryBadge(entry);

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate(ROUTES.TimeEntry, { entryId: entry.id })}
    >
      {showUser ? (
        <Avatar name={user.name} size={40} />
      ) : (
        <IconTile icon={jobType.icon} tone={jobType.tone} size={40} />
      )}
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.body}>
            {showUser ? user.name : job.client.name}
          </Text>
          {minutes !== null && (
            <Text variant="bodyStrong" tabular>
              {formatDuration(minutes)}
            </Text>
          )}
        </View>
        <Text variant="footnote" color="textSecondary" numberOfLines={1}>
          {showUser ? formatJobTitle(job) : jobType.label}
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
