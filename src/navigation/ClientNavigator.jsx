import { portalMessagesTab, reportProblemRoute } from '../features/messages/clientRoutes';
import { moreTab } from '../features/more/routes';
import { portalDocumentRoutes } from '../features/portal/documentRoutes';
import { portalTabs } from '../features/portal/routes';
import { RoleNavigator } from './RoleNavigator';

const TABS = [
  // In tab bar order.
  ...portalTabs,
  portalMessagesTab,
  moreTab,
];

const STACK_ROUTES = [
  // One line per feature: the stack screens from its routes.js.
  ...portalDocumentRoutes,
  reportProblemRoute,
];

export function ClientNavigator() {
  return <RoleNavigator tabs={TABS} routes={STACK_ROUTES} />;
}
