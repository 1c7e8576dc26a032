import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { ROUTES } from '../../navigation/routeNames';
import { DashboardScreen } from './screens/DashboardScreen';

export const dashboardTab = {
  name: ROUTES.Dashboard,
  component: DashboardScreen,
  title: 'Dashboard',
  icon: LayoutDashboard,
};
