import { ROUTES } from '../../navigation/routeNames';
import { InboxScreen } from './screens/InboxScreen';
import { ThreadScreen } from './screens/ThreadScreen';

export const messageRoutes = [
  { name: ROUTES.Inbox, component: InboxScreen },
  { name: ROUTES.Thread, component: ThreadScreen },
];
