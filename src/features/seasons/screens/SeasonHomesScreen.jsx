import { useState } from 'react';
import { api } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import {
  Button,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  StickyFooter,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { HomeRow } from '../components/HomeRow';
import { RemindFooter } from '../components/RemindFooter';
import { getHomeRoute, HOME_STAGES } from '../homeStages';

export function SeasonHomesScreen({ navigation, route }) {
  const { season, stage } = route.params;
  const { label, icon, emptyMessage, planJobType } = HOME_STAGES[stage];
  const [search, setSearch] = useState('');
  const homes = usePagedQuery(api.endpoints.listSeasonHomes, { season, stage, search });
  const hasHomes = homes.items.length > 0;

  return (
    <Screen>
      <ScreenHeader title={label} subtitle={`${season} season`} onBack={navigation.goBack}>
        <SearchField placeholder="Search name or address" onSearch={setSearch} />
      </ScreenHeader>
      <PagedList
        {...homes}
        isFiltered={Boolean(search)}
        empty={{ icon, title: 'No homes here', message: emptyMessage }}
        renderItem={({ item }) => (
          <HomeRow
            home={item}
            showsBalance={stage === 'unpaid'}
            onPress={() => navigation.navigate(...getHomeRoute(item, stage))}
          />
        )}
      />
      {hasHomes && !search && stage === 'awaiting' && <RemindFooter season={season} />}
      {hasHomes && !search && planJobType && (
        <StickyFooter>
          <Button
            variant="secondary"
            label={`Plan ${planJobType}s`}
            onPress={() => navigation.navigate(ROUTES.PlanSeason, { jobType: planJobType })}
          />
        </StickyFooter>
      )}
    </Screen>
  );
}
