import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useTimeZone } from '../../../app/useProfile';
import { Badge, Card, createThemedStyles, IconTile, Text } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { formatJobStart } from '../jobTimes';
import { getJobStatusBadge, JOB_TYPES } from '../jobTypes';

/** `job` is a full job, or the summary without a client that estimates and invoices embed. */
export function JobRow({ job, showClient = true }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const { label, tone, icon } = JOB_TYPES[job.type];
  const clientName = showClient ? job.client?.name : undefined;
  const details = [clientName && label, job.start && formatJobStart(job, timeZone)].filter(Boolean);

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate(ROUTES.JobDetail, { jobId: job.id })}
    >
      <IconTile icon={icon} tone={tone} size={44} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text variant="subheading" numberOfLines={1} style={styles.title}>
            {clientName ?? label}
          </Text>
          <Badge {...getJobStatusBadge(job)} />
        </View>
        {details.length > 0 && (
          <Text variant="footnote" color="textSecondary">
            {details.join(' · ')}
          </Text>
        )}
        {job.property && (
          <Text variant="footnote" color="textTertiary" numberOfLines={1}>
            {job.property.address}
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  body: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
