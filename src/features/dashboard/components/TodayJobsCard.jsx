import { useNavigation } from '@react-navigation/native';
import { api } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { InlineList, Section } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { JobRow } from '../../jobs/components/JobRow';
import { JOB_FILTERS } from '../jobFilters';

const PREVIEW_JOB_COUNT = 3;

export function TodayJobsCard({ dashboard: { today, todayJobCount } }) {
  const navigation = useNavigation();
  const { title, getArgs, empty } = JOB_FILTERS.today;
  const jobs = usePagedQuery(api.endpoints.listJobs, {
    ...getArgs(today),
    limit: PREVIEW_JOB_COUNT,
  });
  const seeAllAction = {
    label: `See all ${todayJobCount}`,
    onPress: () => navigation.navigate(ROUTES.JobList, { filter: 'today' }),
  };

  return (
    <Section title={title} action={jobs.hasMore ? seeAllAction : undefined}>
      <InlineList
        {...jobs}
        hasMore={false}
        empty={empty}
        renderItem={(job) => <JobRow job={job} />}
      />
    </Section>
  );
}
