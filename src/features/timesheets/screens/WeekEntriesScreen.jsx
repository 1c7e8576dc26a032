import Clock from 'lucide-react-native/icons/clock';
import { useGetTimesheetQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { useTimeZone } from '../../../app/useProfile';
import { PagedList, Screen, ScreenHeader, ScrollListSkeleton } from '../../../design-system';
import { EntryCard } from '../components/EntryCard';
import { formatWeek } from '../describeEntry';

const EMPTY = {
  icon: Clock,
  title: 'No hours this week',
  message: 'Go back to choose another week.',
};

/** One person's or one job's entries. */
export function WeekEntriesScreen({ navigation, route }) {
  const { weekStart, title, userId, jobId } = route.params;
  const timeZone = useTimeZone();
  const query = useGetTimesheetQuery({ date: weekStart });

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={formatWeek(weekStart, timeZone)}
        onBack={navigation.goBack}
      />
      <QueryView query={query} skeleton={<ScrollListSkeleton />}>
        {({ entries }) => (
          <PagedList
            items={entries.filter((entry) => entry.userId === userId || entry.jobId === jobId)}
            renderItem={({ item }) => <EntryCard entry={item} showUser={!userId} />}
            onRefresh={query.refetch}
            empty={EMPTY}
          />
        )}
      </QueryView>
    </Screen>
  );
}
