import BellOff from 'lucide-react-native/icons/bell-off';
import { api } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { PagedList, Screen, ScreenHeader } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { OpportunityRow } from '../components/OpportunityRow';

const EMPTY = {
  icon: BellOff,
  title: 'No follow-ups due',
  message: 'Set a follow-up date on a lead and it appears here on that day.',
};

export function FollowUpsScreen({ navigation }) {
  const opportunities = usePagedQuery(api.endpoints.listOpportunities, { followUpDue: true });

  function openPipeline() {
    navigation.popTo(ROUTES.Tabs, { screen: ROUTES.Pipeline });
  }

  return (
    <Screen>
      <ScreenHeader title="Follow-ups due" large onBack={navigation.goBack} />
      <PagedList
        {...opportunities}
        empty={{ ...EMPTY, action: { label: 'Open pipeline', onPress: openPipeline } }}
        renderItem={({ item }) => <OpportunityRow opportunity={item} />}
      />
    </Screen>
  );
}
