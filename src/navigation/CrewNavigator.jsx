import { jobRoutes } from '../features/jobs/routes';
import { moreTab } from '../features/more/routes';
import { todayTab } from '../features/today/routes';
import { RoleNavigator } from './RoleNavigator';

const TABS = [
  // In tab bar order.
  todayTab,
  moreTab,
];

const STACK_ROUTES = [
  // One line per feature: the stack screens from its routes.js.
  ...jobRoutes,
];

export function CrewNavigator() {
  return <RoleNavigator tabs={TABS} routes={STACK_ROUTES} />;
}
