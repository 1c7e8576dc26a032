import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Wrench from 'lucide-react-native/icons/wrench';

export const JOB_TYPES = {
  install: { label: 'Install', tone: 'success', icon: Lightbulb },
  takedown: { label: 'Takedown', tone: 'info', icon: PackageOpen },
  service: { label: 'Service', tone: 'warning', icon: Wrench },
};

export const JOB_TYPE_OPTIONS = Object.entries(JOB_TYPES).map(([value, { label, icon }]) => ({
  value,
  label,
  icon,
}));

export const JOB_STATUSES = {
  scheduled: { label: 'Scheduled', tone: 'neutral' },
  in_progress: { label: 'In progress', tone: 'primary' },
  done: { label: 'Done', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

const UNSCHEDULED_STATUS = { label: 'Unscheduled', tone: 'warning' };

/** Returns Badge props. The API's `scheduled` status also covers jobs that have no time yet. */
export function getJobStatusBadge({ status, start }) {
  return status === 'scheduled' && !start ? UNSCHEDULED_STATUS : JOB_STATUSES[status];
}
