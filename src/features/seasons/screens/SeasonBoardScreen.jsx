import CalendarRange from 'lucide-react-native/icons/calendar-range';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useGetSeasonBoardQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import {
  Button,
  ChipGroup,
  CoverSkeleton,
  EmptyView,
  Screen,
  ScreenHeader,
  ScrollContent,
  StickyFooter,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { SeasonSummary } from '../components/SeasonSummary';
import { StageCounts } from '../components/StageCounts';
import { formatHomeCount } from '../homeStages';

function SeasonBoard({ board, navigation, onRefresh }) {
  const { season, homeCounts, previousRevenue, renewable } = board;
  const isEmpty = previousRevenue === 0 && Object.values(homeCounts).every((count) => count === 0);

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        {isEmpty ? (
          <EmptyView
            icon={CalendarRange}
            title={`Nothing in ${season} yet`}
            message="Send a proposal, or import your clients with last season’s prices to renew them together."
            action={{
              label: 'New estimate',
              onPress: () => navigation.navigate(ROUTES.EstimateEditor, { season }),
            }}
            secondaryAction={{
              label: 'Import clients',
              onPress: () => navigation.navigate(ROUTES.ImportClients),
            }}
          />
        ) : (
          <>
            <SeasonSummary board={board} />
            <StageCounts board={board} />
          </>
        )}
      </ScrollContent>
      {renewable?.homeCount > 0 && (
        <StickyFooter>
          <Button
            icon={RefreshCw}
            label={`Renew ${formatHomeCount(renewable.homeCount)} for ${renewable.season}`}
            onPress={() => navigation.navigate(ROUTES.RenewalTerms, { season: renewable.season })}
          />
        </StickyFooter>
      )}
    </>
  );
}

export function SeasonBoardScreen({ navigation, route: { params } }) {
  const query = useGetSeasonBoardQuery({ season: params?.season });
  // `data` outlasts a change of season, so the chips stay while the next board loads.
  const seasons = query.data?.seasons ?? [];

  return (
    <Screen>
      <ScreenHeader large title="Season" onBack={navigation.goBack}>
        {seasons.length > 0 && (
          <ChipGroup
            scrollable
            label="Season"
            options={seasons.map((season) => ({ value: season, label: String(season) })).reverse()}
            value={params?.season ?? query.data.season}
            onChange={(season) => navigation.setParams({ season })}
          />
        )}
      </ScreenHeader>
      <QueryView query={query} skeleton={<CoverSkeleton />}>
        {(board) => <SeasonBoard board={board} navigation={navigation} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
