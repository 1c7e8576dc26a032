import Bell from 'lucide-react-native/icons/bell';
import { useTimeZone } from '../../../app/useProfile';
import { Badge } from '../../../design-system';
import { countDaysUntil, formatDate } from '../../../lib/dates';

export function FollowUpBadge({ date }) {
  const timeZone = useTimeZone();
  const dayCount = countDaysUntil(date, timeZone);
  const shortDate = formatDate(date, timeZone, 'MMM d');

  if (dayCount < 0) return <Badge icon={Bell} tone="danger" label={`Was due ${shortDate}`} />;
  if (dayCount === 0) return <Badge icon={Bell} tone="warning" label="Follow up today" />;
  return <Badge icon={Bell} label={`Follow up ${shortDate}`} />;
}
