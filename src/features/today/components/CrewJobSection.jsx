import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useTimeZone } from '../../../app/useProfile';
import { Badge, Card, createThemedStyles, Section, Text } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { SyncBadge } from '../../../offline/SyncBadge';
import { StoredCoverPhoto } from '../../field/components/StoredCoverPhoto';
import { formatTimeWindow } from '../../jobs/jobTimes';
import { JOB_STATUSES, JOB_TYPES } from '../../jobs/jobTypes';

function CrewJobRow({ item: { job, syncStatus } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const timeZone = useTimeZone();

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate(ROUTES.JobDetail, { jobId: job.id })}
    >
      <StoredCoverPhoto property={job.property} isThumbnail style={styles.photo} />
      <View style={styles.body}>
        <Text variant="label" color="textSecondary" tabular>
          {formatTimeWindow(job, timeZone)}
        </Text>
        <Text variant="subheading" numberOfLines={1}>
          {job.client.name}
        </Text>
        {job.property && (
          <Text variant="footnote" color="textSecondary" numberOfLines={1}>
            {job.property.address}
          </Text>
        )}
        <View style={styles.badges}>
          <Badge {...JOB_TYPES[job.type]} />
          {job.status !== 'scheduled' && <Badge {...JOB_STATUSES[job.status]} />}
          <SyncBadge status={syncStatus} />
        </View>
      </View>
    </Card>
  );
}

/** A titled list of items of the crew schedule. Renders nothing if there are none. */
export function CrewJobSection({ title, items }) {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {items.map((item) => (
        <CrewJobRow key={item.job.id} item={item} />
      ))}
    </Section>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  photo: { width: 84, height: 84 },
  body: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
}));
