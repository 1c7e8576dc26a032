import { useOperations } from './QueueProvider';
import { formatItemCount } from './syncStatus';

/** Returns a sentence for the confirmations that end a session, or null if everything is sent. */
export function useUnsentWorkWarning() {
  const unsentCount = useOperations().filter(({ status }) => status !== 'sent').length;
  if (unsentCount === 0) return null;
  const verb = unsentCount === 1 ? "hasn't" : "haven't";
  return `${formatItemCount(unsentCount)} on this phone ${verb} reached the office yet.`;
}
