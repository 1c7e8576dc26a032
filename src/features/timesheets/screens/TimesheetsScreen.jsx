import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';
import { api, useGetTimesheetQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useTimeZone } from '../../../app/useProfile';
import {
  Button,
  Card,
  createThemedStyles,
  IconButton,
  MenuGroup,
  MenuRow,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
} from '../../../design-system';
import { addCalendarDays, getToday } from '../../../lib/dates';
import { formatDuration } from '../../../lib/timeOfDay';
import { ROUTES } from '../../../navigation/routeNames';
import { DAYS_PER_WEEK, getWeekDates } from '../../calendar/weeks';
import { useIsAdmin } from '../../settings/hooks/useIsAdmin';
import { WeekSummary } from '../components/WeekSummary';
import { formatWeek } from '../describeEntry';
import { useTimesheetExport } from '../hooks/useTimesheetExport';

export function TimesheetsScreen({ navigation }) {
  const styles = useStyles();
  const isAdmin = useIsAdmin();
  const today = getToday(useTimeZone());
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
          <Button
            label="Export"
            icon={Share}
            variant="secondary"
            size="small"
            disabled={!loadedTimesheet?.entries.length}
            onPress={() => exportTimesheet(weekStart)}
          />
        }
      >
        <Card style={styles.week}>
          <IconButton
            icon={ChevronLeft}
            label="Previous week"
            variant="plain"
            onPress={() => setWeekStart(addCalendarDays(weekStart, -DAYS_PER_WEEK))}
          />
          <View style={styles.weekTitles}>
            <Text variant="subheading">{formatWeek(weekStart)}</Text>
            <Text variant="footnote" color="textSecondary" tabular>
              {loadedTimesheet ? `${formatDuration(loadedTimesheet.minutes)} in all` : ' '}
            </Text>
          </View>
          <IconButton
            icon={ChevronRight}
            label="Next week"
            variant="plain"
            disabled={weekStart >= currentWeekStart}
            onPress={() => setWeekStart(addCalendarDays(weekStart, DAYS_PER_WEEK))}
          />
        </Card>
      </ScreenHeader>
      <QueryView query={query}>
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

const useStyles = createThemedStyles(({ spacing }) => ({
  week: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  weekTitles: { flex: 1, alignItems: 'center' },
}));
