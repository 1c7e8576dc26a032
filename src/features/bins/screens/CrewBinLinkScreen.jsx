import Archive from 'lucide-react-native/icons/archive';
import { useEffect } from 'react';
import { QueryView } from '../../../api/QueryView';
import { EmptyView, HeroSkeleton, Screen, ScreenHeader } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { useCrewSchedule } from '../../field/hooks/useCrewSchedule';

/** Returns the next unfinished job at the property, or else the last one there. */
function findJob(scheduleItems, propertyId) {
  const jobs = scheduleItems.map(({ job }) => job).filter((job) => job.propertyId === propertyId);
  return jobs.find(({ status }) => status !== 'done' && status !== 'cancelled') ?? jobs.at(-1);
}

/** Where a scanned label leads a crew member, who sees a property only through a job there. */
export function CrewBinLinkScreen({ navigation, route }) {
  const query = useCrewSchedule();
  const jobId = findJob(query.currentData ?? [], route.params.propertyId)?.id;

  useEffect(() => {
    if (jobId) navigation.replace(ROUTES.JobDetail, { jobId });
  }, [navigation, jobId]);

  function renderOutcome() {
    if (jobId || query.isFetching) return <HeroSkeleton />;
    return (
      <EmptyView
        icon={Archive}
        title="Not for one of your jobs"
        message="This bin's property isn't on your schedule. Check the load list, or ask the office."
        action={{ label: 'Open load list', onPress: () => navigation.replace(ROUTES.LoadList) }}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Storage bin" onBack={navigation.goBack} />
      <QueryView query={query} skeleton={<HeroSkeleton />}>
        {renderOutcome}
      </QueryView>
    </Screen>
  );
}
