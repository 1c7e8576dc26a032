import { assistantRoute } from '../features/assistant/routes';
import { binRoutes } from '../features/bins/routes';
import { calendarRoutes, calendarTab } from '../features/calendar/routes';
import { cardAccountRoute } from '../features/card-payments/routes';
import { clientRoutes, clientsTab } from '../features/clients/routes';
import { crewSettingsRoutes } from '../features/crews/routes';
import { dashboardRoutes, dashboardTab } from '../features/dashboard/routes';
import { designRoutes } from '../features/designs/routes';
import { estimateRoutes } from '../features/estimates/routes';
import { exportRoute } from '../features/exports/routes';
import { importRoutes } from '../features/imports/routes';
import { installationRoutes } from '../features/installations/routes';
import { inventoryRoutes } from '../features/inventory/routes';
import { invoiceRoutes } from '../features/invoices/routes';
import { jobRoutes } from '../features/jobs/routes';
import { measurementRoutes } from '../features/measurements/routes';
import { messageRoutes } from '../features/messages/routes';
import { moreTab } from '../features/more/routes';
import { notificationRoutes } from '../features/notifications/routes';
import { pdfRoute } from '../features/pdf/routes';
import { pipelineRoutes, pipelineTab } from '../features/pipeline/routes';
import { planningRoutes } from '../features/planning/routes';
import { proposalPreviewRoute } from '../features/portal/routes';
import { propertyRoutes } from '../features/properties/routes';
import { reportRoutes } from '../features/reports/routes';
import { renewalRoutes } from '../features/renewals/routes';
import { crewRouteRoutes } from '../features/routes/routes';
import { searchRoutes } from '../features/search/routes';
import { seasonRoutes } from '../features/seasons/routes';
import { settingsRoutes } from '../features/settings/routes';
import { videoRoutes } from '../features/video/routes';
import { timesheetRoutes } from '../features/timesheets/routes';
import { MyJobsNavigator } from './MyJobsNavigator';
import { RoleNavigator } from './RoleNavigator';
import { ROUTES } from './routeNames';

const TABS = [dashboardTab, clientsTab, pipelineTab, calendarTab, moreTab];

const STACK_ROUTES = [
  ...dashboardRoutes,
  ...pipelineRoutes,
  ...measurementRoutes,
  ...designRoutes,
  ...videoRoutes,
  ...settingsRoutes,
  cardAccountRoute,
  pdfRoute,
  ...searchRoutes,
  assistantRoute,
  ...inventoryRoutes,
  ...installationRoutes,
  ...binRoutes,
  exportRoute,
  ...timesheetRoutes,
  ...reportRoutes,
  ...messageRoutes,
  ...notificationRoutes,
  ...clientRoutes,
  ...propertyRoutes,
  ...importRoutes,
  ...jobRoutes,
  { name: ROUTES.MyJobs, component: MyJobsNavigator },
  ...calendarRoutes,
  ...crewSettingsRoutes,
  ...crewRouteRoutes,
  ...planningRoutes,
  ...seasonRoutes,
  ...renewalRoutes,
  proposalPreviewRoute,
  ...estimateRoutes,
  ...invoiceRoutes,
];

export function StaffNavigator() {
  return <RoleNavigator tabs={TABS} routes={STACK_ROUTES} />;
}
