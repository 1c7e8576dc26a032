import Archive from 'lucide-react-native/icons/archive';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Package from 'lucide-react-native/icons/package';
import Receipt from 'lucide-react-native/icons/receipt';
import Route from 'lucide-react-native/icons/route';
import Ruler from 'lucide-react-native/icons/ruler';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { ROUTES } from '../../navigation/routeNames';

/**
 * The More tab's links. A row is `{ title, subtitle?, icon, route, roles? }`, and is shown to the
 * roles that it lists, or else to its group's. A group with no visible row is hidden.
 */
const MENU_GROUPS = [
  {
    title: 'Sales',
    roles: ['admin', 'staff'],
    rows: [
      {
        title: 'Design Studio',
        subtitle: 'A lit mockup from one photo',
        icon: Sparkles,
        route: ROUTES.DesignStudio,
      },
      {
        title: 'QuickMeasure',
        subtitle: 'Roofline footage from a photo',
        icon: Ruler,
        route: ROUTES.QuickMeasure,
      },
      {
        title: 'Estimates',
        subtitle: 'Price jobs and send proposals',
        icon: FileText,
        route: ROUTES.Estimates,
      },
      {
        title: 'Invoices',
        subtitle: 'Bill clients and record payments',
        icon: Receipt,
        route: ROUTES.Invoices,
      },
    ],
  },
  {
    title: 'Field',
    roles: ['admin', 'staff'],
    rows: [
      {
        title: 'My jobs',
        subtitle: 'Clock in when you work on a crew',
        icon: CalendarCheck,
        route: ROUTES.MyJobs,
      },
      {
        title: 'Routes',
        subtitle: 'Each crew’s stops, in the best order',
        icon: Route,
        route: ROUTES.Routes,
      },
      {
        title: 'Season',
        subtitle: 'Renewals and every home’s progress',
        icon: CalendarRange,
        route: ROUTES.SeasonBoard,
      },
      {
        title: 'Inventory',
        subtitle: 'Stock in the warehouse and on trucks',
        icon: Package,
        route: ROUTES.Inventory,
      },
      {
        title: 'Storage bins',
        subtitle: 'Where each client’s lights are kept',
        icon: Archive,
        route: ROUTES.StorageBins,
      },
      {
        title: 'Timesheets',
        subtitle: 'Hours by person and job',
        icon: Clock,
        route: ROUTES.Timesheets,
      },
    ],
  },
  {
    title: 'Company',
    roles: ['admin', 'staff'],
    rows: [
      {
        title: 'Reports',
        subtitle: 'Revenue, tax, leads and hours',
        icon: ChartColumn,
        route: ROUTES.Reports,
      },
      {
        title: 'Ask Assistant',
        subtitle: 'Quick answers and draft estimates',
        icon: WandSparkles,
        route: ROUTES.Assistant,
      },
      {
        title: 'Export',
        subtitle: 'Bookkeeper files and all your data',
        icon: Download,
        route: ROUTES.Export,
      },
      {
        title: 'Settings',
        subtitle: 'Company, prices, tax and staff',
        icon: Settings,
        route: ROUTES.Settings,
      },
    ],
  },
];

export function getMenuGroups(role) {
  return MENU_GROUPS.map((group) => ({
    title: group.title,
    rows: group.rows.filter((row) => (row.roles ?? group.roles).includes(role)),
  })).filter((group) => group.rows.length > 0);
}
