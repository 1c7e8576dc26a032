import { fieldRoutes } from '../features/field/routes';
import { crewInstallationRoutes } from '../features/installations/routes';
import { scheduleTab, todayTab } from '../features/today/routes';
import { RoleNavigator } from './RoleNavigator';

const TABS = [todayTab, scheduleTab];

const STACK_ROUTES = [...fieldRoutes, ...crewInstallationRoutes];

/** The crew's screens inside StaffNavigator, for an admin or staff user who works on a crew. */
export function MyJobsNavigator() {
  return <RoleNavigator tabs={TABS} routes={STACK_ROUTES} />;
}
