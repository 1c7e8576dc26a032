// Separate from routes.js so that the browser portal imports no staff screen.
import { ROUTES } from '../../navigation/routeNames';
import { MessagesTabIcon } from './components/MessagesTabIcon';
import { PortalMessagesScreen } from './screens/PortalMessagesScreen';
import { ReportProblemScreen } from './screens/ReportProblemScreen';

export const portalMessagesTab = {
  name: ROUTES.PortalMessages,
  component: PortalMessagesScreen,
  title: 'Messages',
  icon: MessagesTabIcon,
};

export const reportProblemRoute = { name: ROUTES.ReportProblem, component: ReportProblemScreen };
