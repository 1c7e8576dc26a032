import { ROUTES } from '../../navigation/routeNames';
import { ExportScreen } from './screens/ExportScreen';

export const exportRoute = { name: ROUTES.Export, component: ExportScreen };
