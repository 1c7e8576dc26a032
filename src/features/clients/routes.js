import Users from 'lucide-react-native/icons/users';
import { ROUTES } from '../../navigation/routeNames';
import { ClientDetailScreen } from './screens/ClientDetailScreen';
import { ClientFormScreen } from './screens/ClientFormScreen';
import { ClientsScreen } from './screens/ClientsScreen';

export const clientsTab = {
  name: ROUTES.Clients,
  component: ClientsScreen,
  title: 'Clients',
  icon: Users,
};

export const clientRoutes = [
  { name: ROUTES.ClientDetail, component: ClientDetailScreen },
  { name: ROUTES.ClientForm, component: ClientFormScreen },
];
