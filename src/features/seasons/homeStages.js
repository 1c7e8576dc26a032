import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import HousePlug from 'lucide-react-native/icons/house-plug';
import Receipt from 'lucide-react-native/icons/receipt';
import Send from 'lucide-react-native/icons/send';
import Signature from 'lucide-react-native/icons/signature';
import { formatCount } from '../../lib/numbers';
import { ROUTES } from '../../navigation/routeNames';
import { JOB_TYPES } from '../jobs/jobTypes';

/** `recordType` is what a home in the stage's list opens, and `planJobType` what it can plan. */
export const HOME_STAGES = {
  offered: {
    label: 'Offered',
    icon: Send,
    tone: 'primary',
    recordType: 'estimate',
    emptyMessage: 'Homes appear here once you send them a proposal.',
  },
  awaiting: {
    label: 'No answer yet',
    icon: Hourglass,
    tone: 'warning',
    recordType: 'estimate',
    emptyMessage: 'No proposal is waiting for an answer.',
  },
  declined: {
    label: 'Declined',
    icon: CircleX,
    tone: 'neutral',
    recordType: 'estimate',
    emptyMessage: 'Nobody has declined this season.',
  },
  signed: {
    label: 'Signed',
    icon: Signature,
    tone: 'primary',
    recordType: 'estimate',
    planJobType: 'install',
    emptyMessage: 'Homes appear here once the client signs.',
  },
  scheduled: {
    label: 'Scheduled',
    icon: CalendarCheck,
    tone: 'primary',
    recordType: 'install',
    emptyMessage: 'Homes appear here once their install has a date.',
  },
  installed: {
    label: 'Installed',
    icon: JOB_TYPES.install.icon,
    tone: 'success',
    recordType: 'install',
    emptyMessage: 'Homes appear here once a crew finishes the install.',
  },
  stillUp: {
    label: 'Still up',
    icon: HousePlug,
    tone: 'warning',
    recordType: 'takedown',
    planJobType: 'takedown',
    emptyMessage: 'No lights are waiting for a takedown.',
  },
  takenDown: {
    label: 'Taken down',
    icon: JOB_TYPES.takedown.icon,
    tone: 'info',
    recordType: 'takedown',
    emptyMessage: 'Homes appear here once a crew finishes the takedown.',
  },
  unpaid: {
    label: 'Unpaid',
    icon: Receipt,
    tone: 'danger',
    recordType: 'invoice',
    emptyMessage: 'Every invoice of this season is paid.',
  },
};

/** Returns the arguments of `navigate` for a `home` in the list of `stage`. */
export function getHomeRoute(home, stage) {
  const { recordType } = HOME_STAGES[stage];
  if (recordType === 'estimate') return [ROUTES.EstimateDetail, { estimateId: home.estimateId }];
  if (recordType === 'invoice') return [ROUTES.InvoiceDetail, { invoiceId: home.invoiceId }];
  const takedownId = recordType === 'takedown' ? home.takedownId : null;
  return [ROUTES.JobDetail, { jobId: takedownId ?? home.installId }];
}

export function formatHomeCount(homeCount) {
  return formatCount(homeCount, 'home');
}
