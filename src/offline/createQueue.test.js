import AsyncStorage from '@react-native-async-storage/async-storage';
import { createCrewItem } from '../../dev/testing/crewRecords';
import { createInMemoryFiles } from '../../dev/testing/inMemoryFiles';
import { createQueue } from './createQueue';

const { job } = createCrewItem();
const PHOTO = { uri: 'file:///tmp/roof.jpg' };
const ACCEPTED = { data: {} };

function createFailure(status) {
  return { error: { status, code: 'error', message: `Status ${status}`, fields: {} } };
}

/** `respond(request)` gives each response. Calling this again is a restart of the app. */
async function startQueue({ respond = () => ACCEPTED, userId = 'user-1', files } = {}) {
  const sendRequest = jest.fn(async (request) => respond(request));
  const queue = createQueue({
    userId,
    files: files ?? createInMemoryFiles(),
    sendRequest,
    onSent: jest.fn(),
  });
  queue.start();
  await queue.load();
  return {
    ...queue,
    getUrls: () => sendRequest.mock.calls.map(([{ url }]) => url),
    getStatuses: () => queue.getOperations().map(({ status }) => status),
  };
}

function failUrl(url, status) {
  return (request) => (request.url === url ? createFailure(status) : ACCEPTED);
}

async function enqueueShift(queue) {
  const { id } = await queue.enqueue('clockIn', { job });
  await queue.enqueue('clockOut', { job, payload: { timeEntryId: id }, dependsOn: id });
  return id;
}

function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

afterEach(() => jest.clearAllTimers());

it('reads the stored format of schema version 1', async () => {
  const storedText =
    '{"schemaVersion":1,"id":"op-1","userId":"user-1","kind":"clockIn","sequence":1,' +
    '"createdAt":"2026-11-02T15:02:00.000Z","job":{"id":"job-1","start":null,"clientName":"Mia"},' +
    '"payload":{"lat":41.88,"lng":-87.63},"filePath":null,"dependsOn":null,"status":"pending",' +
    '"error":null,"sentAt":null}';
  await AsyncStorage.setItem('offline-queue:user-1:op-1', storedText);
  const respond = jest.fn(() => ACCEPTED);

  await startQueue({ respond });
  await advanceTime();

  expect(respond.mock.calls[0][0].body).toEqual({
    id: 'op-1',
    jobId: 'job-1',
    clockIn: '2026-11-02T15:02:00.000Z',
    lat: 41.88,
    lng: -87.63,
  });
});

it.each(['{"schemaVersion":2,"kind":"clockIn"}', '{"schemaVersion":1,"kind":"new"}', '{"sch'])(
  'shows the unreadable item %s as failed and leaves it stored',
  async (storedText) => {
    await AsyncStorage.setItem('offline-queue:user-1:op-1', storedText);

    const queue = await startQueue();

    expect(queue.getStatuses()).toEqual(['failed']);
    expect(await AsyncStorage.getItem('offline-queue:user-1:op-1')).toBe(storedText);
  },
);

it('does not publish an operation that could not be stored', async () => {
  const queue = await startQueue();
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(queue.enqueue('clockIn', { job })).rejects.toMatchObject({ code: 'storage' });
  expect(queue.getOperations()).toEqual([]);
});

it("does not load another user's operations", async () => {
  const firstQueue = await startQueue({ respond: () => createFailure(null) });
  await firstQueue.enqueue('clockIn', { job });

  expect((await startQueue({ userId: 'user-2' })).getOperations()).toEqual([]);
});

it.each([null, 408, 429, 503])('retries status %s after 2, 4 and 8 seconds', async (status) => {
  const queue = await startQueue({ respond: () => createFailure(status) });
  await queue.enqueue('clockIn', { job });
  const requestCounts = [];

  for (const durationMs of [1999, 1, 4000, 7999, 1]) {
    await advanceTime(durationMs);
    requestCounts.push(queue.getUrls().length);
  }

  expect(requestCounts).toEqual([1, 2, 3, 3, 4]);
});

it('pauses on 401 and keeps the operations pending', async () => {
  const queue = await startQueue({ respond: () => createFailure(401) });

  await enqueueShift(queue);
  await advanceTime(600_000);

  expect(queue.getUrls()).toHaveLength(1);
  expect(queue.getStatuses()).toEqual(['pending', 'pending']);
});

it('holds later clock events while an earlier one waits for a retry', async () => {
  const queue = await startQueue({ respond: failUrl('/time-entries', null) });

  await queue.enqueue('clockIn', { job });
  await queue.enqueue('markDone', { job });
  await advanceTime(600_000);

  expect(queue.getUrls()).not.toContain('/job-completions');
});

it('lets later operations pass one that keeps causing server errors', async () => {
  const queue = await startQueue({ respond: failUrl('/time-entries', 500) });

  await queue.enqueue('clockIn', { job });
  await queue.enqueue('markDone', { job });
  await advanceTime(60_000);

  expect(queue.getStatuses()).toEqual(['pending', 'sent']);
});

it('sends a clock-in while a photo is still uploading', async () => {
  const respond = ({ url }) => (url === '/job-photos' ? new Promise(jest.fn()) : ACCEPTED);
  const queue = await startQueue({ respond });

  await queue.enqueue('addPhoto', { job, photo: PHOTO });
  await queue.enqueue('clockIn', { job });
  await advanceTime();

  expect(queue.getStatuses()).toEqual(['pending', 'sent']);
});

it('holds only the dependents of a rejected operation', async () => {
  const queue = await startQueue({ respond: failUrl('/time-entries', 422) });

  await enqueueShift(queue);
  await queue.enqueue('markDone', { job });
  await advanceTime();

  expect(queue.getStatuses()).toEqual(['failed', 'pending', 'sent']);
});

it('discards a failed operation with its dependents', async () => {
  const queue = await startQueue({ respond: failUrl('/time-entries', 422) });
  const clockInId = await enqueueShift(queue);
  await advanceTime();

  await queue.discard(clockInId);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('marks a photo whose file is missing as failed', async () => {
  const firstQueue = await startQueue({ respond: () => createFailure(401) });
  await firstQueue.enqueue('addPhoto', { job, photo: PHOTO });

  const queue = await startQueue({ files: createInMemoryFiles() });
  await advanceTime();

  expect(queue.getOperations()).toMatchObject([
    { status: 'failed', error: { code: 'missing_file' } },
  ]);
});

it.each([
  ['deletes a sent', ACCEPTED, 0],
  ['keeps a failed', createFailure(422), 1],
  ['keeps a pending', createFailure(401), 1],
])('%s photo after three days', async (title, response, expectedCount) => {
  const options = { respond: () => response, files: createInMemoryFiles() };
  await (await startQueue(options)).enqueue('addPhoto', { job, photo: PHOTO });
  await advanceTime(3 * 24 * 60 * 60 * 1000);

  const queue = await startQueue(options);

  expect(queue.getOperations()).toHaveLength(expectedCount);
  expect(await options.files.listFiles('queue')).toHaveLength(expectedCount);
});
