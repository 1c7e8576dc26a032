import Bell from 'lucide-react-native/icons/bell';
import { useTimeZone } from '../../../app/useProfile';
import { Badge } from '../../../design-system';
import { describeFollowUp } from '../describeFollowUp';

export function FollowUpBadge({ date }) {
  const timeZone = useTimeZone();
  return <Badge icon={Bell} {...describeFollowUp(date, timeZone)} />;
}
