import { jobRoutes } from '../features/jobs/routes';
import { moreTab } from '../features/more/routes';
import { notificationRoutes } from '../features/notifications/routes';
import { todayTab } from '../features/today/routes';
import { RoleNavigator } from './RoleNavigator';

const TABS = [
  // In tab bar order.
  todayTab,
  moreTab,
];

const STACK_ROUTES = [
  // One line per feature: the stack screens from its routes.js.
  ...notificationRoutes,
  ...jobRoutes,
];

export function CrewNavigator() {
  return <RoleNavigator tabs={TABS} routes={STACK_ROUTES} />;
}
