import { View } from 'react-native';
import { useTimeZone } from '../../../app/useProfile';
import { Badge, createThemedStyles, Text } from '../../../design-system';
import { countDaysUntil, formatRelativeDate } from '../../../lib/dates';
import { SyncBadge } from '../../../offline/SyncBadge';
import { formatTimeWindow } from '../../jobs/jobTimes';
import { JOB_TYPES } from '../../jobs/jobTypes';

function formatVisitTime(job, timeZone) {
  if (!job.start) return 'No date yet';
  const window = formatTimeWindow(job, timeZone);
  const isToday = countDaysUntil(job.start, timeZone) === 0;
  return isToday ? window : `${formatRelativeDate(job.start, timeZone)}, ${window}`;
}

export function JobHeading({ item: { job, syncStatus }, style }) {
  const styles = useStyles();
  const timeZone = useTimeZone();
  return (
    <View style={style}>
      <View style={styles.timeRow}>
        <Badge {...JOB_TYPES[job.type]} />
        <Text variant="bodyStrong" color="textSecondary" tabular>
          {formatVisitTime(job, timeZone)}
        </Text>
      </View>
      <View style={styles.nameRow}>
        <Text variant="heading" style={styles.name}>
          {job.client.name}
        </Text>
        <SyncBadge status={syncStatus} />
      </View>
      <Text color="textSecondary">{job.property?.address ?? 'No address yet'}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
}));
