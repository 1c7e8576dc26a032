import { OPERATION_KINDS } from './operationKinds';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
// An operation that makes the server fail this often no longer delays the rest of its lane.
const MAX_BLOCKING_SERVER_ERRORS = 5;

const LANES = [...new Set(Object.values(OPERATION_KINDS).map(({ lane }) => lane))];

function isWaitingForDependency({ dependsOn }, operations) {
  return operations.some(({ id, status }) => id === dependsOn && status !== 'sent');
}

/**
 * Decides which operation to send and when. It starts stopped.
 *
 * @param {object} options
 * @param {() => object[]} options.getOperations Returns the queue in order.
 * @param {(operation) => Promise<{ outcome, error }>} options.deliverOperation Sends it and
 *   stores the result.
 */
export function createSender({ getOperations, deliverOperation }) {
  const busyLanes = new Set();
  // `{ attemptCount, serverErrorCount, timer }` by operation id; `timer` is null once it has fired.
  const backoffs = new Map();
  let isRunning = false;

  function findNextOperation(lane) {
    const operations = getOperations();
    for (const operation of operations) {
      const isCandidate =
        operation.status === 'pending' &&
        OPERATION_KINDS[operation.kind].lane === lane &&
        !isWaitingForDependency(operation, operations);
      if (!isCandidate) continue;

      const backoff = backoffs.get(operation.id);
      if (!backoff?.timer) return operation;
      if (backoff.serverErrorCount < MAX_BLOCKING_SERVER_ERRORS) return null;
    }
    return null;
  }

  function scheduleRetry({ id }, error) {
    const backoff = backoffs.get(id) ?? { attemptCount: 0, serverErrorCount: 0 };
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** backoff.attemptCount, MAX_RETRY_DELAY_MS);
    backoff.attemptCount += 1;
    if (error?.status >= 500) backoff.serverErrorCount += 1;
    backoff.timer = setTimeout(() => {
      backoff.timer = null;
      flush();
    }, delayMs);
    backoffs.set(id, backoff);
  }

  async function flushLane(lane) {
    const operation = isRunning && !busyLanes.has(lane) && findNextOperation(lane);
    if (!operation) return;

    busyLanes.add(lane);
    // `deliverOperation` rejects if device storage fails. The operation is then still pending.
    const { outcome, error } = await deliverOperation(operation).catch(() => ({
      outcome: 'transient',
    }));
    busyLanes.delete(lane);

    if (outcome === 'unauthorized') stop();
    if (outcome !== 'transient') backoffs.delete(operation.id);
    else if (isRunning) scheduleRetry(operation, error);
    flush();
  }

  function flush() {
    LANES.forEach(flushLane);
  }

  function cancelDelays() {
    backoffs.forEach((backoff) => {
      clearTimeout(backoff.timer);
      backoff.timer = null;
    });
  }

  /** Sends at once, also the operations that are waiting to be retried. */
  function flushNow() {
    cancelDelays();
    flush();
  }

  function start() {
    isRunning = true;
    flush();
  }

  function stop() {
    isRunning = false;
    cancelDelays();
  }

  return { start, stop, flush, flushNow };
}
