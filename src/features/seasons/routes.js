import { ROUTES } from '../../navigation/routeNames';
import { SeasonBoardScreen } from './screens/SeasonBoardScreen';
import { SeasonHomesScreen } from './screens/SeasonHomesScreen';

export const seasonRoutes = [
  { name: ROUTES.SeasonBoard, component: SeasonBoardScreen },
  { name: ROUTES.SeasonHomes, component: SeasonHomesScreen },
];
