import { getSyncStatus } from '../../offline/syncStatus';

function appendRecord(records, operation, user, fields) {
  if (records.some(({ id }) => id === operation.id)) return records;
  return [...records, { id: operation.id, user, syncStatus: operation.status, ...fields }];
}

function applyClockIn({ job, work }, operation, user) {
  const fields = { clockIn: operation.createdAt, clockOut: null, flags: [] };
  return {
    job: job.status === 'scheduled' ? { ...job, status: 'in_progress' } : job,
    work: { ...work, timeEntries: appendRecord(work.timeEntries, operation, user, fields) },
  };
}

function applyClockOut({ job, work }, { payload, createdAt, status }) {
  const endEntry = (entry) => ({
    ...entry,
    clockOut: createdAt,
    syncStatus: entry.syncStatus === 'failed' ? 'failed' : status,
  });
  const timeEntries = work.timeEntries.map((entry) =>
    entry.id === payload.timeEntryId && !entry.clockOut ? endEntry(entry) : entry,
  );
  return { job, work: { ...work, timeEntries } };
}

function applyMarkDone({ job, work }) {
  return { job: job.status === 'cancelled' ? job : { ...job, status: 'done' }, work };
}

function applyNote({ job, work }, operation, user) {
  const fields = { recordedAt: operation.createdAt, text: operation.payload.text };
  return { job, work: { ...work, notes: appendRecord(work.notes, operation, user, fields) } };
}

function applyPhoto({ job, work }, operation, user) {
  const fields = { recordedAt: operation.createdAt, media: null };
  return { job, work: { ...work, photos: appendRecord(work.photos, operation, user, fields) } };
}

const APPLIERS = {
  clockIn: applyClockIn,
  clockOut: applyClockOut,
  markDone: applyMarkDone,
  addNote: applyNote,
  addPhoto: applyPhoto,
};

/**
 * Returns an item of the crew schedule as it will be once the server has `operations`. Records that
 * come from the queue have a `syncStatus`, as has the item.
 */
export function mergeOperations(item, operations, user) {
  const jobOperations = operations.filter(({ job }) => job?.id === item.job.id);
  const { job, work } = jobOperations.reduce(
    (merged, operation) => APPLIERS[operation.kind]?.(merged, operation, user) ?? merged,
    item,
  );
  return { ...item, job, work, syncStatus: getSyncStatus(jobOperations) };
}
