import { useGetRouteQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { useTimeZone } from '../../../app/useProfile';
import {
  ChipGroup,
  ListSkeleton,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
  useTheme,
} from '../../../design-system';
import { getToday } from '../../../lib/dates';
import { useCrews } from '../../crews/useCrews';
import { CrewsView } from '../components/CrewsView';
import { DayStepper } from '../components/DayStepper';
import { RouteDetail } from '../components/RouteDetail';

function RouteSkeleton() {
  const { radii } = useTheme();
  return (
    <ScrollContent scrollEnabled={false}>
      <Skeleton height={290} radius={radii.card} />
      <ListSkeleton rowCount={3} />
    </ScrollContent>
  );
}

function CrewRoute({ crew, date }) {
  const query = useGetRouteQuery({ date, crewId: crew.id });
  return (
    <QueryView query={query} skeleton={<RouteSkeleton />}>
      {(route) => <RouteDetail route={route} crew={crew} onRefresh={query.refetch} />}
    </QueryView>
  );
}

export function RoutesScreen({ navigation, route: { params } }) {
  const timeZone = useTimeZone();
  const { crews } = useCrews();
  const date = params?.date ?? getToday(timeZone);
  const crew = crews.find(({ id }) => id === params?.crewId) ?? crews[0];

  return (
    <Screen>
      <ScreenHeader
        title="Routes"
        subtitle={crews.length === 1 ? crew.name : undefined}
        onBack={navigation.goBack}
      >
        {crew && <DayStepper date={date} onChange={(day) => navigation.setParams({ date: day })} />}
        {crews.length > 1 && (
          <ChipGroup
            label="Crew"
            scrollable
            options={crews.map(({ id, name }) => ({ value: id, label: name }))}
            value={crew.id}
            onChange={(crewId) => navigation.setParams({ crewId })}
          />
        )}
      </ScreenHeader>
      <CrewsView skeleton={<RouteSkeleton />}>
        {() => <CrewRoute key={`${crew.id} ${date}`} crew={crew} date={date} />}
      </CrewsView>
    </Screen>
  );
}
