import Archive from 'lucide-react-native/icons/archive';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Package from 'lucide-react-native/icons/package';
import StickyNote from 'lucide-react-native/icons/sticky-note';

/** The fields that the server's `FieldRecordCreate` reads. The id makes a replay harmless. */
function getRecordFields({ id, job }) {
  return { id, jobId: job.id, ...(job.start && { jobStart: job.start }) };
}

function getEventFields(operation) {
  return { ...getRecordFields(operation), recordedAt: operation.createdAt, ...operation.payload };
}

/**
 * Everything that can be queued. Devices store the keys and payloads, so neither may be renamed.
 *
 * - `label` and `icon` name the operation on the sync screen.
 * - `lane`: one lane's operations are sent one at a time, in order. Lanes run independently.
 * - `buildRequest(operation)` returns the `url` and `body` of a POST that is safe to repeat. If the
 *   operation has a photo, the body is sent as a multipart form with that photo as `file`.
 * - `entityType` is the entry of `api/cacheTags.js` that is stale once the operation is sent.
 */
export const OPERATION_KINDS = {
  // payload: { lat?, lng?, accuracyMeters?, reason? }
  clockIn: {
    label: 'Clock-in',
    icon: LogIn,
    lane: 'clock',
    entityType: 'timeEntry',
    buildRequest: (operation) => ({
      url: '/time-entries',
      body: { ...getRecordFields(operation), clockIn: operation.createdAt, ...operation.payload },
    }),
  },
  // payload: { timeEntryId }
  clockOut: {
    label: 'Clock-out',
    icon: LogOut,
    lane: 'clock',
    entityType: 'timeEntry',
    buildRequest: ({ payload, createdAt }) => ({
      url: `/time-entries/${payload.timeEntryId}/clock-out`,
      body: { clockOut: createdAt },
    }),
  },
  markDone: {
    label: 'Job done',
    icon: CircleCheck,
    lane: 'clock',
    entityType: 'job',
    buildRequest: (operation) => ({ url: '/job-completions', body: getEventFields(operation) }),
  },
  // payload: { text }
  addNote: {
    label: 'Note',
    icon: StickyNote,
    lane: 'records',
    entityType: 'fieldwork',
    buildRequest: (operation) => ({ url: '/job-notes', body: getEventFields(operation) }),
  },
  // payload: { item: { id, name, unit }, location: { id, name }, qty }
  logUsage: {
    label: 'Materials used',
    icon: Package,
    lane: 'records',
    entityType: 'inventory',
    buildRequest: ({ payload: { item, location, qty }, ...operation }) => ({
      url: '/inventory/usages',
      body: { ...getEventFields(operation), itemId: item.id, locationId: location.id, qty },
    }),
  },
  // payload: { propertyId, changes }
  editInstallation: {
    label: 'Site details',
    icon: ClipboardList,
    lane: 'records',
    entityType: 'installation',
    buildRequest: ({ payload, ...operation }) => ({
      url: '/installation-edits',
      body: { ...getEventFields(operation), ...payload.changes },
    }),
  },
  // payload: { propertyId, binId, number, changes: { status, shelf?, contents?, condition? } }
  moveBin: {
    label: 'Storage bin',
    icon: Archive,
    lane: 'records',
    entityType: 'storageBin',
    buildRequest: ({ payload: { binId, number, changes }, ...operation }) => ({
      url: '/bin-movements',
      body: { ...getEventFields(operation), binId, number, ...changes },
    }),
  },
  addPhoto: {
    label: 'Photo',
    icon: Camera,
    lane: 'photos',
    entityType: 'fieldwork',
    buildRequest: (operation) => ({ url: '/job-photos', body: getEventFields(operation) }),
  },
};
