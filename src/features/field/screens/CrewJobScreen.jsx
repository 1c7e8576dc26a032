import { useState } from 'react';
import { QueryView } from '../../../api/QueryView';
import { useProfile } from '../../../app/useProfile';
import {
  HeroSkeleton,
  Notice,
  Screen,
  ScreenHeader,
  ScrollContent,
  StickyFooter,
} from '../../../design-system';
import { useOperations } from '../../../offline/QueueProvider';
import { CrewBinsSection } from '../../bins/components/CrewBinsSection';
import { InstallationSection } from '../../installations/components/InstallationSection';
import { MaterialsSection } from '../../inventory/components/MaterialsSection';
import { JobDetailScreen } from '../../jobs/screens/JobDetailScreen';
import { ClockActions } from '../components/ClockActions';
import { RunningClock } from '../components/RunningClock';
import { SyncStatusButton } from '../components/SyncStatusButton';
import { useCrewSchedule } from '../hooks/useCrewSchedule';
import { mergeOperations } from '../mergeOperations';
import { HoursSection } from '../sections/HoursSection';
import { NotesSection } from '../sections/NotesSection';
import { PhotosSection } from '../sections/PhotosSection';
import { SummarySection } from '../sections/SummarySection';

/** In screen order. Each gets an item of the crew schedule as props: `{ job, work, syncStatus }`. */
const SECTIONS = [
  SummarySection,
  InstallationSection,
  CrewBinsSection,
  PhotosSection,
  MaterialsSection,
  NotesSection,
  HoursSection,
];

/** A job that leaves the schedule stays open, so that input in progress is not lost. */
function useScheduleItem(items, jobId) {
  const { user } = useProfile();
  const operations = useOperations();
  const scheduledItem = items?.find(({ job }) => job.id === jobId);
  const [lastItem, setLastItem] = useState(scheduledItem);
  if (scheduledItem && scheduledItem !== lastItem) setLastItem(scheduledItem);

  if (scheduledItem) return { item: scheduledItem, isScheduled: true };
  return { item: lastItem && mergeOperations(lastItem, operations, user), isScheduled: false };
}

export function CrewJobScreen({ navigation, route }) {
  const query = useCrewSchedule();
  const { item, isScheduled } = useScheduleItem(query.currentData, route.params.jobId);

  // A notification can open a job that is beyond the days that the device stores.
  if (query.currentData && !item) return <JobDetailScreen navigation={navigation} route={route} />;

  return (
    <Screen>
      <ScreenHeader title="Job" onBack={navigation.goBack} actions={<SyncStatusButton />} />
      <QueryView query={query} skeleton={<HeroSkeleton />}>
        {() => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              {!isScheduled && (
                <Notice
                  tone="warning"
                  title="This job is no longer on your schedule"
                  message="What you add here still reaches the office."
                />
              )}
              {SECTIONS.map((JobSection, index) => (
                <JobSection key={index} {...item} />
              ))}
            </ScrollContent>
            <StickyFooter>
              <RunningClock work={item.work} />
              <ClockActions item={item} />
            </StickyFooter>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
