import { useNetworkStatus } from '../../../api/networkStatus';
import { useTimeZone } from '../../../app/useProfile';
import { Text } from '../../../design-system';
import { formatRecordTime } from '../../field/timeEntries';

/** Says how old the schedule is while it cannot be updated. */
export function SavedScheduleCaption({ query: { isStale, requestedAt } }) {
  const timeZone = useTimeZone();
  const { isOnline } = useNetworkStatus();
  if (isOnline && !isStale) return null;
  return (
    <Text variant="footnote" color="textTertiary" align="center">
      {`Last updated: ${formatRecordTime(new Date(requestedAt), timeZone)}`}
    </Text>
  );
}
