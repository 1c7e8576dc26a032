import {
  useCancelJobMutation,
  useMarkJobDoneMutation,
  useRestoreJobMutation,
  useUpdateJobMutation,
} from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import { showToast, useConfirm } from '../../../design-system';

async function reportOutcome(request, message) {
  try {
    await request.unwrap();
    showToast({ tone: 'success', message });
  } catch (error) {
    showErrorToast(error);
  }
}

export function useJobActions({ id, version }) {
  const confirm = useConfirm();
  const [updateJob] = useUpdateJobMutation();
  const [cancelJob] = useCancelJobMutation();
  const [markJobDone] = useMarkJobDoneMutation();
  const [restoreJob] = useRestoreJobMutation();

  async function confirmAndUnschedule() {
    const isConfirmed = await confirm({
      title: 'Take this job off the calendar?',
      message: 'It goes back to the Unscheduled list.',
      confirmLabel: 'Unschedule',
    });
    if (!isConfirmed) return;
    const body = { start: null, end: null, crewId: null, version };
    await reportOutcome(updateJob({ id, body }), 'Job unscheduled');
  }

  async function confirmAndCancel() {
    const isConfirmed = await confirm({
      title: 'Cancel this job?',
      message: 'It leaves the calendar. Its estimate and invoice stay as they are.',
      confirmLabel: 'Cancel job',
      cancelLabel: 'Keep job',
      destructive: true,
    });
    if (isConfirmed) await reportOutcome(cancelJob({ id }), 'Job cancelled');
  }

  async function confirmAndMarkDone() {
    const isConfirmed = await confirm({
      title: 'Mark this job done?',
      message: "A finished job can't be moved or reopened.",
      confirmLabel: 'Mark done',
    });
    if (isConfirmed) await reportOutcome(markJobDone({ body: { jobId: id } }), 'Job done');
  }

  function restore() {
    return reportOutcome(restoreJob({ id }), 'Job is back in Unscheduled');
  }

  return { confirmAndUnschedule, confirmAndCancel, confirmAndMarkDone, restore };
}
