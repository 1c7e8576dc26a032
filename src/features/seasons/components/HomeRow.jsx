import { useTimeZone } from '../../../app/useProfile';
import { formatDate } from '../../../lib/dates';
import { HomeCard } from '../../documents/components/HomeCard';
import { HOME_STAGES } from '../homeStages';

/** Names the home's next visit, or else its last. */
function describeVisit({ stage, installId, installStart, takedownId, takedownStart }, timeZone) {
  const isTakedown = stage === 'stillUp' || stage === 'takenDown';
  if (!(isTakedown ? takedownId : installId)) return null;
  const start = isTakedown ? takedownStart : installStart;
  if (!start) return isTakedown ? 'No takedown date' : 'No install date';
  return `${isTakedown ? 'Takedown' : 'Install'} ${formatDate(start, timeZone, 'MMM d')}`;
}

export function HomeRow({ home, showsBalance, onPress }) {
  const timeZone = useTimeZone();
  const { label, tone } = HOME_STAGES[home.stage ?? 'unpaid'];
  return (
    <HomeCard
      property={home.property}
      title={home.client.name}
      subtitle={home.property?.address}
      amount={showsBalance ? home.balance : home.total || null}
      status={{ label, tone }}
      caption={describeVisit(home, timeZone)}
      onPress={onPress}
    />
  );
}
