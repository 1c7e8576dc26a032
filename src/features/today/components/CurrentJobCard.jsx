import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { useTimeZone } from '../../../app/useProfile';
import { Badge, Card, createThemedStyles, Text, Touchable, useTheme } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { JobSiteActions } from '../../jobs/components/JobSiteActions';
import { formatTimeWindow } from '../../jobs/jobTimes';
import { JOB_TYPES } from '../../jobs/jobTypes';
import { CoverPhoto } from '../../properties/components/CoverPhoto';

export function CurrentJobCard({ job }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const timeZone = useTimeZone();

  return (
    <Card padded={false}>
      <Touchable
        pressScale={1}
        onPress={() => navigation.navigate(ROUTES.JobDetail, { jobId: job.id })}
      >
        <CoverPhoto property={job.property} aspectRatio={2} radius={0} />
        <View style={styles.summary}>
          <View style={styles.texts}>
            <View style={styles.timeRow}>
              <Badge {...JOB_TYPES[job.type]} />
              <Text variant="bodyStrong" color="textSecondary" tabular>
                {formatTimeWindow(job, timeZone)}
              </Text>
            </View>
            <Text variant="heading">{job.client.name}</Text>
            <Text color="textSecondary">{job.property?.address ?? 'No address yet'}</Text>
          </View>
          <ChevronRight size={20} color={colors.textTertiary} />
        </View>
      </Touchable>
      <View style={styles.actions}>
        <JobSiteActions job={job} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  actions: { padding: spacing.lg, paddingTop: 0 },
}));
