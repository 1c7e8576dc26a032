import { ROUTES } from '../../navigation/routeNames';
import { ProposalPreviewScreen } from './screens/ProposalPreviewScreen';

export const proposalPreviewRoute = {
  name: ROUTES.ProposalPreview,
  component: ProposalPreviewScreen,
};
