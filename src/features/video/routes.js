import { ROUTES } from '../../navigation/routeNames';
import { DesignStillScreen } from './screens/DesignStillScreen';
import { DesignVideoScreen } from './screens/DesignVideoScreen';

export const videoRoutes = [
  { name: ROUTES.DesignVideo, component: DesignVideoScreen },
  { name: ROUTES.DesignStill, component: DesignStillScreen },
];
