import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';
import { api, useGetOpportunityQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useRefreshWithTags } from '../../../api/useRefreshWithTags';
import {
  Button,
  createThemedStyles,
  HeroSkeleton,
  IconButton,
  Screen,
  ScreenHeader,
  ScrollContent,
  StickyFooter,
  TabStrip,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { MoveSheets } from '../components/MoveSheets';
import { OpportunityHero } from '../components/OpportunityHero';
import { OpportunityOverview } from '../components/OpportunityOverview';
import { StageHistory } from '../components/StageHistory';
import { useStageMove } from '../hooks/useStageMove';

const TABS = [
  { value: 'overview', label: 'Overview' },
  { value: 'history', label: 'Stage history' },
];
const TAB_STRIP_INDEX = 1;

export function OpportunityDetailScreen({ navigation, route }) {
  const styles = useStyles();
  const { opportunityId } = route.params;
  const query = useGetOpportunityQuery({ id: opportunityId });
  const estimates = usePagedQuery(api.endpoints.listEstimates, { opportunityId });
  const refreshQueries = useRefreshWithTags(query, ['estimates']);
  const { openStageSheet, sheetProps } = useStageMove();
  const [tab, setTab] = useState(TABS[0].value);
  const [latestEstimate] = estimates.items;

  function openForm() {
    navigation.navigate(ROUTES.OpportunityForm, { opportunityId });
  }

  function openEstimate({ clientId, propertyId }) {
    if (latestEstimate) {
      navigation.navigate(ROUTES.EstimateDetail, { estimateId: latestEstimate.id });
    } else {
      navigation.navigate(ROUTES.EstimateEditor, { opportunityId, clientId, propertyId });
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title="Lead"
        subtitle={query.currentData?.client.name}
        onBack={navigation.goBack}
        actions={
          query.currentData && <IconButton icon={Pencil} label="Edit lead" onPress={openForm} />
        }
      />
      <QueryView query={query} skeleton={<HeroSkeleton isCentered />}>
        {(opportunity) => (
          <>
            <ScrollContent
              padded={false}
              gap={0}
              stickyHeaderIndices={[TAB_STRIP_INDEX]}
              onRefresh={refreshQueries}
            >
              <OpportunityHero opportunity={opportunity} />
              <TabStrip tabs={TABS} value={tab} onChange={setTab} />
              <View style={styles.tabContent}>
                {tab === 'overview' ? (
                  <OpportunityOverview
                    opportunity={opportunity}
                    estimates={estimates}
                    onEdit={openForm}
                  />
                ) : (
                  <StageHistory history={opportunity.history} />
                )}
              </View>
            </ScrollContent>
            <StickyFooter>
              <View style={styles.actions}>
                <Button
                  label="Move to"
                  variant="secondary"
                  onPress={() => openStageSheet(opportunity)}
                />
                <Button
                  label={latestEstimate ? 'Open estimate' : 'Create estimate'}
                  disabled={estimates.isLoading}
                  onPress={() => openEstimate(opportunity)}
                  style={styles.mainAction}
                />
              </View>
            </StickyFooter>
          </>
        )}
      </QueryView>
      <MoveSheets {...sheetProps} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  tabContent: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  actions: { flexDirection: 'row', gap: spacing.sm },
  mainAction: { flex: 1 },
}));
