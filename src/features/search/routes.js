import { ROUTES } from '../../navigation/routeNames';
import { SearchScreen } from './screens/SearchScreen';

export const searchRoutes = [{ name: ROUTES.Search, component: SearchScreen }];
