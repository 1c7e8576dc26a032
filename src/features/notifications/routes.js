import { ROUTES } from '../../navigation/routeNames';
import { NotificationsScreen } from './screens/NotificationsScreen';

export const notificationRoutes = [{ name: ROUTES.Notifications, component: NotificationsScreen }];
