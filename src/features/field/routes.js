import { ROUTES } from '../../navigation/routeNames';
import { CrewJobScreen } from './screens/CrewJobScreen';
import { SyncScreen } from './screens/SyncScreen';

// The crew's job screen has the office screen's route name, so that links to a job serve both.
export const fieldRoutes = [
  { name: ROUTES.JobDetail, component: CrewJobScreen },
  { name: ROUTES.Sync, component: SyncScreen },
];
