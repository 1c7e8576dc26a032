import { useGetCrewStockQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { useProfile, useTimeZone } from '../../../app/useProfile';
import { Screen, ScreenHeader, ScrollContent } from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { SyncStatusButton } from '../../field/components/SyncStatusButton';
import { useCrewSchedule } from '../../field/hooks/useCrewSchedule';
import { useNow } from '../../field/hooks/useNow';
import { NotificationsButton } from '../../notifications/components/NotificationsButton';
import { LoadListRow } from '../../installations/components/LoadListRow';
import { DayPlan } from '../components/DayPlan';
import { SavedScheduleCaption } from '../components/SavedScheduleCaption';
import { TodaySkeleton } from '../components/TodaySkeleton';
import { useStoredPictures } from '../hooks/useStoredPictures';
import { planDay } from '../planDay';

export function TodayScreen({ navigation }) {
  const isCrew = useProfile().user.role === 'crew';
  const timeZone = useTimeZone();
  const now = useNow();
  const query = useCrewSchedule();
  // Today is the crew's first tab, so it is mounted for the whole session.
  useStoredPictures();
  // Stores the items before any job is opened, so that materials can be logged offline.
  useGetCrewStockQuery();

  return (
    <Screen>
      <ScreenHeader
        large
        onBack={isCrew ? undefined : navigation.goBack}
        title="Today"
        subtitle={formatDate(now, timeZone, 'EEEE, MMM d')}
        actions={
          <>
            <SyncStatusButton />
            <NotificationsButton />
          </>
        }
      />
      <QueryView query={query} skeleton={<TodaySkeleton />}>
        {(items) => (
          <ScrollContent onRefresh={query.refetch}>
            <DayPlan plan={planDay(items, now, timeZone)}>
              {items.length > 0 && <LoadListRow />}
            </DayPlan>
            <SavedScheduleCaption query={query} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
