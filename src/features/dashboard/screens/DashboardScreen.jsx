import { addTagTypes as allTags, useGetDashboardQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { useRefreshWithTags } from '../../../api/useRefreshWithTags';
import { Screen, ScrollContent } from '../../../design-system';
import { DashboardHeader } from '../components/DashboardHeader';
import { DashboardSkeleton } from '../components/DashboardSkeleton';
import { DASHBOARD_CARDS } from '../dashboardCards';

export function DashboardScreen() {
  const query = useGetDashboardQuery();
  const refreshQueries = useRefreshWithTags(query, allTags);

  return (
    <Screen>
      <DashboardHeader />
      <QueryView query={query} skeleton={<DashboardSkeleton />}>
        {(dashboard) => (
          <ScrollContent onRefresh={refreshQueries}>
            {DASHBOARD_CARDS.map(({ key, Card }) => (
              <Card key={key} dashboard={dashboard} />
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
