import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';
import { api } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import {
  Button,
  ChipGroup,
  PagedList,
  Screen,
  ScreenHeader,
  StickyFooter,
} from '../../../design-system';
import { toggleItem } from '../../../lib/arrays';
import { formatCount } from '../../../lib/numbers';
import { ROUTES } from '../../../navigation/routeNames';
import { BookingSheet } from '../../jobs/components/BookingSheet';
import { JOB_TYPE_OPTIONS } from '../../jobs/jobTypes';
import { UnscheduledRow } from '../components/UnscheduledRow';

// The most that the API books at once.
const MAX_BATCH_SIZE = 200;
const LATER_SEASON = 'laterSeason';
const FILTERS = [
  { value: null, label: 'All' },
  ...JOB_TYPE_OPTIONS.map(({ value, label }) => ({ value, label })),
  { value: LATER_SEASON, label: 'Later seasons' },
];
const EMPTY = {
  icon: CalendarCheck,
  title: 'Every job has a date',
  message: 'A signed proposal adds its install and takedown here.',
};

export function UnscheduledScreen({ navigation }) {
  const [filter, setFilter] = useState(null);
  const [selectedIds, setSelectedIds] = useState([]);
  const [isBookingOne, setIsBookingOne] = useState(false);
  const isLaterSeason = filter === LATER_SEASON;
  const query = isLaterSeason ? { laterSeason: true } : { type: filter };
  const jobs = usePagedQuery(api.endpoints.listUnscheduledJobs, query);
  const showsSeason = isLaterSeason || new Set(jobs.items.map((job) => job.season)).size > 1;
  // A job leaves the selection when it leaves the list.
  const selectedJobs = jobs.items
    .filter((job) => selectedIds.includes(job.id))
    .slice(0, MAX_BATCH_SIZE);
  const hasSelection = selectedJobs.length > 0;

  function scheduleSelection() {
    if (selectedJobs.length === 1) setIsBookingOne(true);
    else navigation.navigate(ROUTES.ScheduleBatch, { jobIds: selectedJobs.map((job) => job.id) });
  }

  function renderItem({ item }) {
    return (
      <UnscheduledRow
        job={item}
        showsSeason={showsSeason}
        isSelected={selectedJobs.includes(item)}
        onToggle={() => setSelectedIds(toggleItem(selectedIds, item.id))}
        onOpen={() => navigation.navigate(ROUTES.JobDetail, { jobId: item.id })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Unscheduled"
        onBack={navigation.goBack}
        actions={
          jobs.items.length > 0 && (
            <Button
              label={hasSelection ? 'Clear' : 'Select all'}
              variant="ghost"
              size="small"
              onPress={() => setSelectedIds(hasSelection ? [] : jobs.items.map((job) => job.id))}
            />
          )
        }
      >
        <ChipGroup label="Show" options={FILTERS} value={filter} onChange={setFilter} scrollable />
      </ScreenHeader>
      <PagedList {...jobs} renderItem={renderItem} isFiltered={filter !== null} empty={EMPTY} />
      {hasSelection && (
        <StickyFooter>
          <Button
            label={`Schedule ${formatCount(selectedJobs.length, 'job')}`}
            onPress={scheduleSelection}
          />
        </StickyFooter>
      )}
      {!hasSelection && jobs.items.length > 0 && filter !== 'service' && !isLaterSeason && (
        <StickyFooter>
          <Button
            label="Plan season"
            icon={CalendarRange}
            onPress={() => navigation.navigate(ROUTES.PlanSeason, { jobType: filter })}
          />
        </StickyFooter>
      )}
      <BookingSheet
        job={isBookingOne && hasSelection ? selectedJobs[0] : null}
        onClose={() => setIsBookingOne(false)}
      />
    </Screen>
  );
}
