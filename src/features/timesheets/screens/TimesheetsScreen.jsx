import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { api, useGetTimesheetQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useTimeZone } from '../../../app/useProfile';
import {
  Button,
  IconButton,
  MenuGroup,
  MenuRow,
  PeriodStepper,
  Screen,
  ScreenHeader,
  ScrollContent,
  ScrollListSkeleton,
  Text,
} from '../../../design-system';
import { addCalendarDays, getToday } from '../../../lib/dates';
import { ROUTES } from '../../../navigation/routeNames';
import { DAYS_PER_WEEK, getWeekDates } from '../../calendar/weeks';
import { useIsAdmin } from '../../settings/hooks/useIsAdmin';
import { WeekSummary } from '../components/WeekSummary';
import { formatWeek } from '../describeEntry';
import { useTimesheetExport } from '../hooks/useTimesheetExport';

export function TimesheetsScreen({ navigation }) {
  const isAdmin = useIsAdmin();
  const timeZone = useTimeZone();
  const today = getToday(timeZone);
  const [currentWeekStart] = getWeekDates(today);
  const [weekStart, setWeekStart] = useState(currentWeekStart);
  const query = useGetTimesheetQuery({ date: weekStart });
  const reviews = usePagedQuery(api.endpoints.listTimeReviews);
  const exportTimesheet = useTimesheetExport();
  const loadedTimesheet = query.currentData;

  function openNewEntry() {
    const date = weekStart === currentWeekStart ? today : weekStart;
    navigation.navigate(ROUTES.NewTimeEntry, { date });
  }

  return (
    <Screen>
      <ScreenHeader
        large
        title="Timesheets"
        onBack={navigation.goBack}
        actions={
          <IconButton
            label="Export"
            icon={Share}
            disabled={!loadedTimesheet?.entries.length}
            onPress={() => exportTimesheet(weekStart)}
          />
        }
      >
        <PeriodStepper
          unit="week"
          hasNext={weekStart < currentWeekStart}
          onStep={(weekCount) =>
            setWeekStart(addCalendarDays(weekStart, weekCount * DAYS_PER_WEEK))
          }
        >
          <Text variant="subheading" align="center">
            {formatWeek(weekStart, timeZone)}
          </Text>
        </PeriodStepper>
      </ScreenHeader>
      <QueryView query={query} skeleton={<ScrollListSkeleton rowCount={3} />}>
        {(timesheet) => (
          <ScrollContent onRefresh={() => Promise.all([query.refetch(), reviews.onRefresh()])}>
            {reviews.items.length > 0 && (
              <MenuGroup>
                <MenuRow
                  icon={ClockAlert}
                  tone="warning"
                  title="Clock-ins to review"
                  value={`${reviews.items.length}${reviews.hasMore ? '+' : ''}`}
                  onPress={() => navigation.navigate(ROUTES.TimeReview)}
                />
              </MenuGroup>
            )}
            <WeekSummary timesheet={timesheet} />
            {isAdmin && (
              <Button label="Add hours" icon={Plus} variant="secondary" onPress={openNewEntry} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
