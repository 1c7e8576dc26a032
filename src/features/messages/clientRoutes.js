// Separate from routes.js so that the browser portal imports no staff screen.
import { createLazyScreen } from '../../navigation/createLazyScreen';
import { ROUTES } from '../../navigation/routeNames';
import { MessagesTabIcon } from './components/MessagesTabIcon';

const PortalMessagesScreen = createLazyScreen(
  async () => (await import('./screens/PortalMessagesScreen')).PortalMessagesScreen,
);
const ReportProblemScreen = createLazyScreen(
  async () => (await import('./screens/ReportProblemScreen')).ReportProblemScreen,
);

export const portalMessagesTab = {
  name: ROUTES.PortalMessages,
  component: PortalMessagesScreen,
  title: 'Messages',
  icon: MessagesTabIcon,
};

export const reportProblemRoute = { name: ROUTES.ReportProblem, component: ReportProblemScreen };
