import { ROUTES } from '../../navigation/routeNames';
import { CrewInstallationScreen } from './screens/CrewInstallationScreen';
import { InstallationScreen } from './screens/InstallationScreen';
import { LoadListScreen } from './screens/LoadListScreen';

export const installationRoutes = [{ name: ROUTES.Installation, component: InstallationScreen }];

export const crewInstallationRoutes = [
  { name: ROUTES.CrewInstallation, component: CrewInstallationScreen },
  { name: ROUTES.LoadList, component: LoadListScreen },
];
