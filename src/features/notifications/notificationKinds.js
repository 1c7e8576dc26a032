import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Eye from 'lucide-react-native/icons/eye';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Signature from 'lucide-react-native/icons/signature';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Wrench from 'lucide-react-native/icons/wrench';
import { ROUTES } from '../../navigation/routeNames';

const ESTIMATE = { route: ROUTES.EstimateDetail, param: 'estimateId' };
const INVOICE = { route: ROUTES.InvoiceDetail, param: 'invoiceId' };
const JOB = { route: ROUTES.JobDetail, param: 'jobId' };

const KINDS = {
  message: { icon: MessageCircle, tone: 'primary', route: ROUTES.Thread, param: 'clientId' },
  problem_reported: { icon: Wrench, tone: 'warning', ...JOB },
  proposal_viewed: { icon: Eye, tone: 'info', ...ESTIMATE },
  proposal_signed: { icon: Signature, tone: 'success', ...ESTIMATE },
  proposal_declined: { icon: CircleX, tone: 'danger', ...ESTIMATE },
  design_approved: {
    icon: Sparkles,
    tone: 'success',
    route: ROUTES.ClientDetail,
    param: 'clientId',
  },
  payment_received: { icon: HandCoins, tone: 'success', ...INVOICE },
  refund_failed: { icon: HandCoins, tone: 'danger', ...INVOICE },
  job_done: { icon: CircleCheck, tone: 'success', ...JOB },
  schedule_changed: { icon: CalendarClock, tone: 'info', ...JOB },
  // Its reader can no longer open the job.
  job_removed: { icon: CalendarX, tone: 'neutral' },
  mail_failed: { icon: MailWarning, tone: 'danger', route: ROUTES.ClientDetail, param: 'clientId' },
};

// An installed app can be older than the server.
const UNKNOWN_KIND = { icon: MessageCircle, tone: 'neutral' };

export function getNotificationKind({ kind }) {
  return KINDS[kind] ?? UNKNOWN_KIND;
}

/** Returns `{ screen, params }` of the record that `notification` opens, or null. */
export function getNotificationTarget(notification, role) {
  if (role === 'client') return { screen: ROUTES.Tabs, params: { screen: ROUTES.PortalMessages } };
  const { route, param } = getNotificationKind(notification);
  if (!route || !notification.recordId) return null;
  return { screen: route, params: { [param]: notification.recordId } };
}
