import { useState } from 'react';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { showErrorToast } from '../../../api/showErrorToast';
import { showToast, useConfirm, useHaptics } from '../../../design-system';
import { useQueue } from '../../../offline/QueueProvider';
import { findClockInProblem } from '../clockInRules';
import { findRunningEntry } from '../timeEntries';
import { useCrewSchedule } from './useCrewSchedule';

function reportFailure(action) {
  return () => action().catch(showErrorToast);
}

/**
 * Clock in, clock out and Mark done for one item of the crew schedule. A clock-in that needs a
 * reason becomes `unverifiedClockIn`, until `clockInWithReason` or `cancelClockIn` is called.
 */
export function useClock({ job, work }) {
  const { location } = useAdapters();
  const queue = useQueue();
  const confirm = useConfirm();
  const haptics = useHaptics();
  const { currentData: items = [] } = useCrewSchedule();
  const [isLocating, setIsLocating] = useState(false);
  const [unverifiedClockIn, setUnverifiedClockIn] = useState(null);

  function findOtherRunningItem() {
    return items.find((item) => item.job.id !== job.id && findRunningEntry(item.work, new Date()));
  }

  function announce(message) {
    haptics.trigger('success');
    showToast({ tone: 'success', message });
  }

  async function endRunningEntry(item, createdAt) {
    const entry = item && findRunningEntry(item.work, new Date());
    if (!entry) return;
    const payload = { timeEntryId: entry.id };
    await queue.enqueue('clockOut', { job: item.job, payload, dependsOn: entry.id, createdAt });
  }

  async function saveClockIn({ createdAt, position }, reason) {
    await endRunningEntry(findOtherRunningItem(), createdAt);
    await queue.enqueue('clockIn', { job, createdAt, payload: { ...position, reason } });
    announce('Clocked in');
  }

  async function readLocation() {
    setIsLocating(true);
    try {
      return { position: await location.getCurrentPosition() };
    } catch (locationError) {
      return { locationError };
    } finally {
      setIsLocating(false);
    }
  }

  async function locateAndClockIn() {
    // The wait for a fix, or for a reason, is not taken off the user's hours.
    const createdAt = new Date().toISOString();
    const reading = await readLocation();
    const problem = findClockInProblem({ property: job.property, ...reading });
    if (problem) setUnverifiedClockIn({ createdAt, problem, ...reading });
    else await saveClockIn({ createdAt, ...reading });
  }

  async function clockIn() {
    const otherItem = findOtherRunningItem();
    const isConfirmed =
      !otherItem ||
      (await confirm({
        title: 'Switch jobs?',
        message: `You're still clocked in at ${otherItem.job.client.name}. This clocks you out there.`,
        confirmLabel: 'Switch jobs',
      }));
    if (isConfirmed) await locateAndClockIn();
  }

  async function clockOut() {
    await endRunningEntry({ job, work });
    announce('Clocked out');
  }

  async function markDone() {
    const isClockedIn = Boolean(findRunningEntry(work, new Date()));
    const isConfirmed = await confirm({
      title: 'Mark this job done?',
      message: [
        isClockedIn ? 'This clocks you out and tells the office.' : 'This tells the office.',
        work.photos.length === 0 ? 'The job has no photos yet.' : 'You can still add photos.',
      ].join(' '),
      confirmLabel: 'Mark done',
      cancelLabel: 'Not yet',
    });
    if (!isConfirmed) return;
    await endRunningEntry({ job, work });
    await queue.enqueue('markDone', { job });
    announce('Job done');
  }

  return {
    isLocating,
    unverifiedClockIn,
    clockIn: reportFailure(clockIn),
    clockOut: reportFailure(clockOut),
    markDone: reportFailure(markDone),
    clockInWithReason: (reason) => saveClockIn(unverifiedClockIn, reason),
    cancelClockIn: () => setUnverifiedClockIn(null),
  };
}
