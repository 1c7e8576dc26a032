import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { ROUTES } from '../../navigation/routeNames';
import { DashboardScreen } from './screens/DashboardScreen';
import { JobListScreen } from './screens/JobListScreen';
import { MonthlyPaymentsScreen } from './screens/MonthlyPaymentsScreen';

export const dashboardTab = {
  name: ROUTES.Dashboard,
  component: DashboardScreen,
  title: 'Dashboard',
  icon: LayoutDashboard,
};

export const dashboardRoutes = [
  { name: ROUTES.JobList, component: JobListScreen },
  { name: ROUTES.MonthlyPayments, component: MonthlyPaymentsScreen },
];
