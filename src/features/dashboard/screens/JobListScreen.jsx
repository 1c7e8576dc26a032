import { api } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useTimeZone } from '../../../app/useProfile';
import { PagedList, Screen, ScreenHeader } from '../../../design-system';
import { getToday } from '../../../lib/dates';
import { JobRow } from '../../jobs/components/JobRow';
import { JOB_FILTERS } from '../jobFilters';

export function JobListScreen({ navigation, route }) {
  const timeZone = useTimeZone();
  const { title, getArgs, empty } = JOB_FILTERS[route.params.filter];
  const jobs = usePagedQuery(api.endpoints.listJobs, getArgs(getToday(timeZone)));

  return (
    <Screen>
      <ScreenHeader title={title} large onBack={navigation.goBack} />
      <PagedList {...jobs} empty={empty} renderItem={({ item }) => <JobRow job={item} />} />
    </Screen>
  );
}
