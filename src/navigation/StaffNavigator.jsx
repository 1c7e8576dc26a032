import { dashboardTab } from '../features/dashboard/routes';
import { moreTab } from '../features/more/routes';
import { RoleNavigator } from './RoleNavigator';

const TABS = [
  // In tab bar order.
  dashboardTab,
  moreTab,
];

const STACK_ROUTES = [
  // One line per feature: the stack screens from its routes.js.
];

export function StaffNavigator() {
  return <RoleNavigator tabs={TABS} routes={STACK_ROUTES} />;
}
