import { ROUTES } from '../../navigation/routeNames';
import { JobDetailScreen } from './screens/JobDetailScreen';

export const jobRoutes = [{ name: ROUTES.JobDetail, component: JobDetailScreen }];
