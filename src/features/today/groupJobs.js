/**
 * Splits a day's jobs, which are in start order. `currentJob` is the one in progress, or else the
 * first that is not started. Cancelled jobs do not count toward `jobCount`.
 */
export function groupJobs(jobs) {
  const openJobs = jobs.filter(({ status }) => status === 'scheduled' || status === 'in_progress');
  const doneJobs = jobs.filter(({ status }) => status === 'done');
  const currentJob = openJobs.find(({ status }) => status === 'in_progress') ?? openJobs[0];

  return {
    currentJob,
    laterJobs: openJobs.filter((job) => job !== currentJob),
    doneJobs,
    cancelledJobs: jobs.filter(({ status }) => status === 'cancelled'),
    jobCount: openJobs.length + doneJobs.length,
  };
}
