import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { View } from 'react-native';
import { useListJobsQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { useTimeZone } from '../../../app/useProfile';
import {
  createThemedStyles,
  EmptyView,
  Notice,
  ProgressMeter,
  Screen,
  ScreenHeader,
  ScrollContent,
  Section,
  Text,
} from '../../../design-system';
import { formatDate, getToday } from '../../../lib/dates';
import { JobRow } from '../../jobs/components/JobRow';
import { NotificationsButton } from '../../notifications/components/NotificationsButton';
import { CurrentJobCard } from '../components/CurrentJobCard';
import { groupJobs } from '../groupJobs';

// The progress count needs the whole day, which always fits the API's largest page.
const MAX_PAGE_SIZE = 200;

function JobSection({ title, jobs }) {
  if (jobs.length === 0) return null;
  return (
    <Section title={title}>
      {jobs.map((job) => (
        <JobRow key={job.id} job={job} />
      ))}
    </Section>
  );
}

function DayPlan({ jobs }) {
  const styles = useStyles();
  const { currentJob, laterJobs, doneJobs, cancelledJobs, jobCount } = groupJobs(jobs);

  return (
    <>
      {jobCount === 0 ? (
        <EmptyView
          icon={CalendarCheck}
          title="No jobs today"
          message="Jobs appear here as soon as the office assigns them to you."
        />
      ) : (
        <View style={styles.progress}>
          <ProgressMeter
            label="Jobs done"
            value={doneJobs.length}
            max={jobCount}
            tone="success"
            style={styles.meter}
          />
          <Text variant="label" color="textSecondary" tabular>
            {`${doneJobs.length} of ${jobCount} done`}
          </Text>
        </View>
      )}
      {currentJob && (
        <Section title={currentJob.status === 'in_progress' ? 'In progress' : 'Up next'}>
          <CurrentJobCard job={currentJob} />
        </Section>
      )}
      {!currentJob && jobCount > 0 && (
        <Notice tone="success" title="All done for today" message="Drive home safely." />
      )}
      <JobSection title="Later today" jobs={laterJobs} />
      <JobSection title="Finished" jobs={doneJobs} />
      <JobSection title="Called off" jobs={cancelledJobs} />
    </>
  );
}

export function TodayScreen() {
  const timeZone = useTimeZone();
  const today = getToday(timeZone);
  const query = useListJobsQuery({ date: today, limit: MAX_PAGE_SIZE });

  return (
    <Screen>
      <ScreenHeader
        large
        title="Today"
        subtitle={formatDate(today, timeZone, 'EEEE, MMMM d')}
        actions={<NotificationsButton />}
      />
      <QueryView query={query}>
        {({ items }) => (
          <ScrollContent onRefresh={query.refetch}>
            <DayPlan jobs={items} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  meter: { flex: 1 },
}));
