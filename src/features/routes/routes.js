import { ROUTES } from '../../navigation/routeNames';
import { DriveTimeSettingsScreen } from './screens/DriveTimeSettingsScreen';
import { ReorderRouteScreen } from './screens/ReorderRouteScreen';
import { RoutesScreen } from './screens/RoutesScreen';

export const crewRouteRoutes = [
  { name: ROUTES.Routes, component: RoutesScreen },
  { name: ROUTES.ReorderRoute, component: ReorderRouteScreen },
  { name: ROUTES.DriveTimeSettings, component: DriveTimeSettingsScreen },
];
