import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { ROUTES } from '../../navigation/routeNames';
import { FollowUpsScreen } from './screens/FollowUpsScreen';
import { NewLeadScreen } from './screens/NewLeadScreen';
import { OpportunityDetailScreen } from './screens/OpportunityDetailScreen';
import { OpportunityFormScreen } from './screens/OpportunityFormScreen';
import { PipelineScreen } from './screens/PipelineScreen';

export const pipelineTab = {
  name: ROUTES.Pipeline,
  component: PipelineScreen,
  title: 'Pipeline',
  icon: SquareKanban,
};

export const pipelineRoutes = [
  { name: ROUTES.OpportunityDetail, component: OpportunityDetailScreen },
  { name: ROUTES.OpportunityForm, component: OpportunityFormScreen },
  { name: ROUTES.NewLead, component: NewLeadScreen },
  { name: ROUTES.FollowUps, component: FollowUpsScreen },
];
