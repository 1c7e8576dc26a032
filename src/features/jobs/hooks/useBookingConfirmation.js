import { api } from '../../../api/api';
import { useConfirm } from '../../../design-system';

/**
 * Returns `confirmBooking(job, question?)`, which asks the server for conflicts and resolves to
 * whether to save. `job` holds the API's fields as they would be saved. The user is asked only if
 * there is a conflict, or if `question` (the options of `confirm`) is given.
 */
export function useBookingConfirmation() {
  const confirm = useConfirm();
  const [checkBooking] = api.endpoints.checkBooking.useLazyQuerySubscription();

  return async function confirmBooking(job, question) {
    if (!job.start) return true;
    const { warnings } = await checkBooking({ ...job, jobId: job.id }).unwrap();
    if (warnings.length === 0) return question ? confirm(question) : true;
    return confirm({
      title:
        warnings.length === 1 ? 'There is a conflict' : `There are ${warnings.length} conflicts`,
      message: warnings.map((warning) => warning.message).join('\n\n'),
      confirmLabel: 'Book anyway',
      cancelLabel: 'Choose another time',
    });
  };
}
