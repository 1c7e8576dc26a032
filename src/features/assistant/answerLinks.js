import { ROUTES } from '../../navigation/routeNames';

/** By the server's link target. `getParams` gets the link, and `isTab` marks a tab's route. */
const DESTINATIONS = {
  calendar: {
    label: 'Open the calendar',
    route: ROUTES.Calendar,
    isTab: true,
    getParams: ({ day }) => ({ date: day }),
  },
  unscheduled: { label: 'Open unscheduled jobs', route: ROUTES.Unscheduled },
  unpaid_invoices: {
    label: 'Open unpaid invoices',
    route: ROUTES.Invoices,
    getParams: () => ({ status: 'unpaid' }),
  },
  overdue_invoices: {
    label: 'Open overdue invoices',
    route: ROUTES.Invoices,
    getParams: () => ({ status: 'overdue' }),
  },
  pipeline: { label: 'Open the pipeline', route: ROUTES.Pipeline, isTab: true },
  inventory: { label: 'Open inventory', route: ROUTES.Inventory },
  low_stock: {
    label: 'Open inventory',
    route: ROUTES.Inventory,
    getParams: () => ({ filter: 'low' }),
  },
  report: {
    label: 'Open the report',
    route: ROUTES.Report,
    getParams: ({ report, fromDate, toDate }) => ({
      reportName: report,
      range: fromDate ? { fromDate, toDate } : undefined,
    }),
  },
};

export function getLinkLabel(link) {
  return DESTINATIONS[link.target].label;
}

export function openLink(navigation, link) {
  const { route, isTab, getParams } = DESTINATIONS[link.target];
  const params = getParams?.(link);
  if (isTab) navigation.popTo(ROUTES.Tabs, { screen: route, params });
  else navigation.navigate(route, params);
}
