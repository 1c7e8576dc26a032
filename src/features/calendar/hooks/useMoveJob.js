import { useUpdateJobMutation } from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import { showToast } from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { formatTimeRange } from '../../../lib/timeOfDay';
import { useBookingConfirmation } from '../../jobs/hooks/useBookingConfirmation';
import { toBookingBody } from '../../jobs/schemas';

/** Returns `moveJob(movedJob)`. It always asks first, because a move emails the client. */
export function useMoveJob() {
  const confirmBooking = useBookingConfirmation();
  const [updateJob] = useUpdateJobMutation();

  return async function moveJob(movedJob) {
    const { id, version, clientName, date, startMinute, endMinute } = movedJob;
    const body = toBookingBody({ date, startMinute, endMinute, version });
    const question = {
      title: `Move ${clientName}?`,
      message: `${formatDate(date, undefined, 'EEEE, MMM d')}, ${formatTimeRange(startMinute, endMinute)}`,
      confirmLabel: 'Move job',
    };
    try {
      if (!(await confirmBooking({ ...movedJob, ...body }, question))) return;
      await updateJob({ id, body }).unwrap();
      showToast({ tone: 'success', message: 'Job moved' });
    } catch (error) {
      showErrorToast(error);
    }
  };
}
