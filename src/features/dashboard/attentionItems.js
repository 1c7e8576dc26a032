import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hammer from 'lucide-react-native/icons/hammer';
import Package from 'lucide-react-native/icons/package';
import Signature from 'lucide-react-native/icons/signature';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { ROUTES } from '../../navigation/routeNames';

/** The "Needs attention" rows, most urgent first. `countField` is a field of the dashboard. */
const ATTENTION_ITEMS = [
  {
    title: 'Overpayments to refund',
    countField: 'overpaidInvoiceCount',
    icon: Undo2,
    tone: 'warning',
    route: ROUTES.Invoices,
    params: { status: 'overpaid' },
  },
  {
    title: 'Overdue invoices',
    countField: 'overdueInvoiceCount',
    icon: CircleAlert,
    tone: 'danger',
    route: ROUTES.Invoices,
    params: { status: 'overdue' },
  },
  {
    title: 'Follow-ups due',
    countField: 'dueFollowUpCount',
    icon: Bell,
    tone: 'warning',
    route: ROUTES.FollowUps,
  },
  {
    title: 'Unsigned proposals',
    countField: 'awaitingEstimateCount',
    icon: Signature,
    tone: 'primary',
    route: ROUTES.Estimates,
    params: { status: 'awaiting' },
  },
  {
    title: 'Unscheduled jobs',
    countField: 'unscheduledJobCount',
    icon: CalendarClock,
    tone: 'info',
    route: ROUTES.Unscheduled,
  },
  {
    title: 'Clock-ins to review',
    countField: 'timeReviewCount',
    icon: ClockAlert,
    tone: 'warning',
    route: ROUTES.TimeReview,
  },
  {
    title: 'Low stock',
    countField: 'lowStockCount',
    icon: Package,
    tone: 'warning',
    route: ROUTES.Inventory,
    params: { filter: 'low' },
  },
  {
    title: 'Materials to review',
    countField: 'usageReviewCount',
    icon: Hammer,
    tone: 'warning',
    route: ROUTES.UsageReview,
  },
];

export function getAttentionItems(dashboard) {
  return ATTENTION_ITEMS.map((item) => ({ ...item, count: dashboard[item.countField] })).filter(
    (item) => item.count > 0,
  );
}
