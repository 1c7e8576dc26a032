import { createQueue } from '../../src/offline/createQueue';
import { createCrewItem } from './crewRecords';
import { createInMemoryFiles } from './inMemoryFiles';

const { job } = createCrewItem();
const CLOCK_OUT_URL = /^\/time-entries\/(.+)\/clock-out$/;

export const FAULTS = ['offline', 'droppedResponse', 'duplicate', 'killed', 401, 422, 500];

function createFailure(status) {
  return { error: { status, code: 'error', message: `Status ${status}`, fields: {} } };
}

/** Identifies the record that a request writes, as the server does. */
function getRequestKey({ url, body }) {
  const [, timeEntryId] = CLOCK_OUT_URL.exec(url) ?? [];
  if (timeEntryId) return `end of ${timeEntryId}`;
  return body instanceof FormData ? body.get('id') : body.id;
}

export function getOperationKey({ id, kind, payload }) {
  return kind === 'clockOut' ? `end of ${payload.timeEntryId}` : id;
}

/**
 * A shared phone with the real queue, and a server that stores one record per key. Each request
 * meets the next of `faults`; it succeeds if that is null or none is left. Needs fake timers.
 */
export class QueueSimulation {
  files = createInMemoryFiles();
  /** `{ userId, time }` by record key. */
  records = new Map();
  enqueuedOperations = [];
  faultCounts = Object.fromEntries(FAULTS.map((fault) => [fault, 0]));

  constructor(faults) {
    this.faults = [...faults];
  }

  store(userId, request) {
    const { url, body } = request;
    const [, timeEntryId] = CLOCK_OUT_URL.exec(url) ?? [];
    if (timeEntryId && !this.records.has(timeEntryId)) return createFailure(404);

    const fields = body instanceof FormData ? Object.fromEntries(body) : body;
    const time = fields.clockIn ?? fields.clockOut ?? fields.recordedAt;
    const key = getRequestKey(request);
    if (!this.records.has(key)) this.records.set(key, { userId, time });
    return { data: {} };
  }

  async respond(userId, request) {
    const fault = this.faults.shift();
    if (fault) this.faultCounts[fault] += 1;
    if (fault === 'offline') return createFailure(null);
    if (typeof fault === 'number') return createFailure(fault);

    if (fault === 'duplicate') this.store(userId, request);
    const response = this.store(userId, request);
    // The app dies after the server has committed, so this request never settles.
    if (fault === 'killed') return new Promise(() => undefined);
    return fault === 'droppedResponse' ? createFailure(null) : response;
  }

  /** Ends the running app and starts it, signed in as `userId`. */
  async restart(userId) {
    this.queue?.stop();
    this.queue = createQueue({
      userId,
      files: this.files,
      sendRequest: (request) => this.respond(userId, request),
      onSent: () => undefined,
    });
    this.queue.start();
    await this.queue.load();
  }

  async enqueue(kind, options) {
    const operation = await this.queue.enqueue(kind, { job, ...options });
    this.enqueuedOperations.push(operation);
    return operation;
  }

  async enqueueShift() {
    const { id } = await this.enqueue('clockIn');
    await this.enqueue('clockOut', { payload: { timeEntryId: id }, dependsOn: id });
  }

  async retryFirstFailure() {
    const failed = this.queue.getOperations().find(({ status }) => status === 'failed');
    if (failed) await this.queue.retry(failed.id);
  }
}
