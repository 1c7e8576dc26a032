import { ROUTES } from '../../navigation/routeNames';
import { CrewFormScreen } from './screens/CrewFormScreen';
import { CrewsScreen } from './screens/CrewsScreen';
import { SchedulingSettingsScreen } from './screens/SchedulingSettingsScreen';

export const crewSettingsRoutes = [
  { name: ROUTES.Crews, component: CrewsScreen },
  { name: ROUTES.CrewForm, component: CrewFormScreen },
  { name: ROUTES.SchedulingSettings, component: SchedulingSettingsScreen },
];
