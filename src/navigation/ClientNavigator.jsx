import { useRoute } from '@react-navigation/native';
import { portalMessagesTab, reportProblemRoute } from '../features/messages/clientRoutes';
import { moreTab } from '../features/more/routes';
import { portalTabs } from '../features/portal/clientRoutes';
import { portalDocumentRoutes } from '../features/portal/documentRoutes';
import { RoleNavigator } from './RoleNavigator';
import { ROUTES } from './routeNames';

const TABS = [...portalTabs, portalMessagesTab, moreTab];

const STACK_ROUTES = [...portalDocumentRoutes, reportProblemRoute];

export function ClientNavigator() {
  const initialTabName = useRoute().params?.tab === 'inbox' ? ROUTES.PortalMessages : undefined;
  return <RoleNavigator initialTabName={initialTabName} tabs={TABS} routes={STACK_ROUTES} />;
}
