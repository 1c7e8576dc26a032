import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { QueryView } from '../../../api/QueryView';
import { useTimeZone } from '../../../app/useProfile';
import {
  EmptyView,
  Screen,
  ScreenHeader,
  ScrollContent,
  ScrollListSkeleton,
} from '../../../design-system';
import { toCalendarDate } from '../../../lib/dates';
import { SyncStatusButton } from '../../field/components/SyncStatusButton';
import { useCrewSchedule } from '../../field/hooks/useCrewSchedule';
import { useNow } from '../../field/hooks/useNow';
import { formatDayTitle } from '../../jobs/jobTimes';
import { CrewJobSection } from '../components/CrewJobSection';
import { SavedScheduleCaption } from '../components/SavedScheduleCaption';
import { groupByDay } from '../planDay';

function DayList({ items }) {
  const timeZone = useTimeZone();
  const days = groupByDay(items, toCalendarDate(useNow(), timeZone), timeZone);
  if (days.length === 0) {
    return (
      <EmptyView
        icon={CalendarDays}
        title="Nothing scheduled"
        message="You have no jobs in the next two weeks. New ones appear here."
      />
    );
  }
  return days.map(({ day, items: dayItems }) => (
    <CrewJobSection key={day} title={formatDayTitle(day, timeZone)} items={dayItems} />
  ));
}

export function ScheduleScreen() {
  const query = useCrewSchedule();
  return (
    <Screen>
      <ScreenHeader
        large
        title="Schedule"
        subtitle="Next two weeks"
        actions={<SyncStatusButton />}
      />
      <QueryView query={query} skeleton={<ScrollListSkeleton />}>
        {(items) => (
          <ScrollContent onRefresh={query.refetch}>
            <DayList items={items} />
            <SavedScheduleCaption query={query} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
