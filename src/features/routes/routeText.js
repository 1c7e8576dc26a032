import { formatDuration } from '../../lib/timeOfDay';

/** Like `formatDuration`, which gives no text for 0. */
export function formatDriveTime(minuteCount) {
  return formatDuration(minuteCount) || '0 min';
}

/** Returns Notice props for a finished optimization of a route that had `previousJobIds`. */
export function describeOptimization({ jobIds, savedMinutes, skipped }, previousJobIds) {
  if (jobIds.join() === previousJobIds.join()) {
    return { tone: 'success', title: 'This is already the best order', canUndo: false };
  }
  if (skipped.some((job) => previousJobIds.includes(job.jobId))) {
    return {
      tone: 'warning',
      title: 'Not every stop fits',
      message: 'The rest are on time. See “Not on the route” below.',
      canUndo: true,
    };
  }
  const title =
    savedMinutes > 0 ? `Saved ${formatDuration(savedMinutes)} of driving` : 'Route updated';
  const message =
    savedMinutes < 0
      ? `Fitting every time window adds ${formatDuration(-savedMinutes)} of driving.`
      : 'The crew sees the new order.';
  return { tone: 'success', title, message, canUndo: true };
}
