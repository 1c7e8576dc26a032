import { crewBinLinkRoute } from '../features/bins/routes';
import { fieldRoutes } from '../features/field/routes';
import { crewInstallationRoutes } from '../features/installations/routes';
import { crewInventoryRoutes, inventoryTab } from '../features/inventory/routes';
import { moreTab } from '../features/more/routes';
import { notificationRoutes } from '../features/notifications/routes';
import { scheduleTab, todayTab } from '../features/today/routes';
import { RoleNavigator } from './RoleNavigator';

const TABS = [todayTab, scheduleTab, inventoryTab, moreTab];

const STACK_ROUTES = [
  ...notificationRoutes,
  ...fieldRoutes,
  ...crewInventoryRoutes,
  ...crewInstallationRoutes,
  crewBinLinkRoute,
];

export function CrewNavigator() {
  return <RoleNavigator tabs={TABS} routes={STACK_ROUTES} />;
}
