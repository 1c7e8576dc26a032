import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, useMemo, useState } from 'react';
import { QueryView } from '../../../api/QueryView';
import { useTimeZone } from '../../../app/useProfile';
import { IconButton, Screen, ScreenHeader, ScrollListSkeleton } from '../../../design-system';
import { addCalendarDays, formatDate, getToday } from '../../../lib/dates';
import { ROUTES } from '../../../navigation/routeNames';
import { AgendaList } from '../components/AgendaList';
import { CalendarFloatingActions } from '../components/CalendarFloatingActions';
import { CalendarMenu } from '../components/CalendarMenu';
import { CalendarToolbar } from '../components/CalendarToolbar';
import { EmptyGridHint } from '../components/EmptyGridHint';
import { WeekStrip } from '../components/WeekStrip';
import { GridSkeleton } from '../grid/GridSkeleton';
import { TimeGrid } from '../grid/TimeGrid';
import { useMoveJob } from '../hooks/useMoveJob';
import { useSchedule } from '../hooks/useSchedule';
import { DAYS_PER_WEEK, getWeekDates } from '../weeks';

const LIST_WEEK_COUNT = 4;

export function CalendarScreen({ navigation, route }) {
  const today = getToday(useTimeZone());
  // The date is a route param, so that other screens can open the calendar on a day.
  const date = route.params?.date ?? today;
  const [view, setView] = useState('day');
  const [crewId, setCrewId] = useState(null);
  const weekDates = useMemo(() => getWeekDates(date), [date]);
  const gridDates = useMemo(() => (view === 'week' ? weekDates : [date]), [view, weekDates, date]);
  const { query, crews, crewsById, crew, jobsByDate } = useSchedule({
    fromDate: weekDates[0],
    weekCount: view === 'list' ? LIST_WEEK_COUNT : 1,
    crewId,
  });
  const moveJob = useMoveJob();
  const openJob = useCallback(
    (job) => navigation.navigate(ROUTES.JobDetail, { jobId: job.id }),
    [navigation],
  );

  function setDate(nextDate) {
    navigation.setParams({ date: nextDate });
  }

  function shiftWeek(weekCount) {
    setDate(addCalendarDays(date, weekCount * DAYS_PER_WEEK));
  }

  function selectDay(nextDate) {
    setDate(nextDate);
    if (view === 'week') setView('day');
  }

  function renderJobs() {
    const props = { jobsByDate, crewsById, onOpenJob: openJob, onRefresh: query.refetch };
    if (view === 'list') return <AgendaList firstDate={date} {...props} />;
    return (
      <>
        {gridDates.every((gridDate) => !jobsByDate[gridDate]) && (
          <EmptyGridHint view={view} crew={crew} />
        )}
        <TimeGrid dates={gridDates} onMoveJob={moveJob} {...props} />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        large
        title={formatDate(date, undefined, 'MMM yyyy')}
        actions={
          <>
            <IconButton icon={ChevronLeft} label="Previous week" onPress={() => shiftWeek(-1)} />
            <IconButton icon={ChevronRight} label="Next week" onPress={() => shiftWeek(1)} />
            <CalendarMenu date={date} crewId={crew?.id} onChangeDate={setDate} />
          </>
        }
      >
        <CalendarToolbar
          view={view}
          onChangeView={setView}
          crews={crews}
          crew={crew}
          onChangeCrew={setCrewId}
          onPressToday={date === today ? undefined : () => setDate(undefined)}
        />
      </ScreenHeader>
      <WeekStrip
        dates={weekDates}
        selectedDate={date}
        today={today}
        jobsByDate={jobsByDate}
        crews={crew ? [crew] : crews}
        headsGrid={view === 'week'}
        onSelect={selectDay}
        onShiftWeek={shiftWeek}
      />
      <QueryView
        query={query}
        skeleton={view === 'list' ? <ScrollListSkeleton /> : <GridSkeleton />}
      >
        {renderJobs}
      </QueryView>
      <CalendarFloatingActions
        date={date}
        crewId={crew?.id}
        unscheduledCount={query.data?.unscheduledCount}
      />
    </Screen>
  );
}
