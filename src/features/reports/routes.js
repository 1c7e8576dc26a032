import { ROUTES } from '../../navigation/routeNames';
import { ReportRecordsScreen } from './screens/ReportRecordsScreen';
import { ReportScreen } from './screens/ReportScreen';
import { ReportsScreen } from './screens/ReportsScreen';

export const reportRoutes = [
  { name: ROUTES.Reports, component: ReportsScreen },
  { name: ROUTES.Report, component: ReportScreen },
  { name: ROUTES.ReportRecords, component: ReportRecordsScreen },
];
