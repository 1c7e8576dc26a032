import { formatCount } from '../lib/numbers';
import { useOperations } from './QueueProvider';

/** Returns a sentence for the confirmations that end a session, or null if everything is sent. */
export function useUnsentWorkWarning() {
  const unsentCount = useOperations().filter(({ status }) => status !== 'sent').length;
  if (unsentCount === 0) return null;
  const verb = unsentCount === 1 ? "hasn't" : "haven't";
  return `${formatCount(unsentCount, 'item')} on this phone ${verb} reached the office yet.`;
}
