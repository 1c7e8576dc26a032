import { v4 as generateUuid } from 'uuid';
import { createSender } from './createSender';
import { createQueueStorage, SCHEMA_VERSION } from './queueStorage';
import { sendOperation } from './sendOperation';

// Screens show a sent operation until a newer response includes it, which may take a connection.
const SENT_RETENTION_MS = 48 * 60 * 60 * 1000;

/** @type {import('../api/ApiError').ApiError} */
const STORAGE_ERROR = {
  status: null,
  code: 'storage',
  message: "This couldn't be saved on your phone. Free up some space and try again.",
  fields: {},
};

/** Makes a failure of device storage an ApiError, which forms and toasts can show. */
function wrapStorageErrors(action) {
  return (...args) => action(...args).catch((cause) => Promise.reject({ ...STORAGE_ERROR, cause }));
}

export function getQueuedPhotoPath(operationId) {
  return `queue/${operationId}.jpg`;
}

function isExpired({ status, sentAt }) {
  return status === 'sent' && Date.now() - Date.parse(sentAt) > SENT_RETENTION_MS;
}

/**
 * Creates one user's queue. Each change is stored before subscribers see it, and only `discard`
 * removes an operation that the server has not accepted.
 *
 * @param {object} options
 * @param {string} options.userId
 * @param {object} options.files The `files` adapter.
 * @param {(request) => Promise<{ data?, error? }>} options.sendRequest Authenticates as `userId`.
 * @param {(operation) => void} options.onSent
 */
export function createQueue({ userId, files, sendRequest, onSent }) {
  const storage = createQueueStorage(userId);
  const sender = createSender({ getOperations, deliverOperation });
  const listeners = new Set();
  let operations = [];
  let lastSequence = 0;
  let loading = null;

  function getOperations() {
    return operations;
  }

  function publishOperations(nextOperations) {
    operations = nextOperations;
    listeners.forEach((listener) => listener());
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  async function saveOperation(operation) {
    await storage.saveOperation(operation);
    const others = operations.filter(({ id }) => id !== operation.id);
    publishOperations(
      [...others, operation].sort((first, second) => first.sequence - second.sequence),
    );
  }

  async function removeOperation(operation) {
    await storage.removeOperation(operation);
    publishOperations(operations.filter(({ id }) => id !== operation.id));
    if (operation.filePath) await files.removeFile(operation.filePath);
  }

  async function readStoredOperations() {
    publishOperations(await storage.loadOperations());
    lastSequence = operations.at(-1)?.sequence ?? 0;
    await Promise.allSettled(operations.filter(isExpired).map(removeOperation));
    sender.flush();
  }

  /** Reads the stored queue once. If that fails, the next call tries again. */
  function load() {
    loading ??= readStoredOperations().catch((error) => {
      loading = null;
      throw error;
    });
    return loading;
  }

  async function deliverOperation(operation) {
    const result = await sendOperation(operation, { files, sendRequest });
    if (result.outcome === 'accepted') {
      await saveOperation({ ...operation, status: 'sent', sentAt: new Date().toISOString() });
      onSent(operation);
    } else if (result.outcome === 'rejected') {
      const { code, message } = result.error;
      await saveOperation({ ...operation, status: 'failed', error: { code, message } });
    }
    return result;
  }

  /**
   * Resolves to the operation once it is stored, and rejects if it could not be stored.
   *
   * @param {string} kind A key of OPERATION_KINDS.
   * @param {object} options
   * @param {object} options.job The job as the API returns it.
   * @param {object} [options.payload]
   * @param {object} [options.photo] A result of the `photos` adapter.
   * @param {string} [options.dependsOn] The id of an operation that must be sent first.
   * @param {string} [options.createdAt] When the user acted, if that was before this call.
   */
  async function enqueue(
    kind,
    { job, payload = {}, photo, dependsOn = null, createdAt = new Date().toISOString() },
  ) {
    await load();
    lastSequence += 1;
    const id = generateUuid();
    const operation = {
      schemaVersion: SCHEMA_VERSION,
      id,
      userId,
      kind,
      sequence: lastSequence,
      createdAt,
      job: { id: job.id, start: job.start, clientName: job.client.name },
      payload,
      filePath: photo ? getQueuedPhotoPath(id) : null,
      dependsOn,
      status: 'pending',
      error: null,
      sentAt: null,
    };
    // The system may delete the picker's temporary file at any time.
    if (photo) await files.copyPhoto(photo, operation.filePath);
    await saveOperation(operation);
    sender.flush();
    return operation;
  }

  function findFailedOperation(operationId) {
    return operations.find(({ id, status }) => id === operationId && status === 'failed');
  }

  /** Sends a failed operation again, with its original id and time. */
  async function retry(operationId, payloadChanges) {
    const operation = findFailedOperation(operationId);
    if (!operation?.kind) return;
    const payload = { ...operation.payload, ...payloadChanges };
    await saveOperation({ ...operation, payload, status: 'pending', error: null });
    sender.flush();
  }

  /** Deletes a failed operation and the operations that depend on it. */
  async function discard(operationId) {
    const operation = findFailedOperation(operationId);
    if (!operation) return;
    await Promise.all(
      operations.filter(({ dependsOn }) => dependsOn === operationId).map(removeOperation),
    );
    await removeOperation(operation);
  }

  return {
    getOperations,
    subscribe,
    load,
    enqueue: wrapStorageErrors(enqueue),
    retry: wrapStorageErrors(retry),
    discard: wrapStorageErrors(discard),
    start: sender.start,
    stop: sender.stop,
    flushNow: sender.flushNow,
  };
}
