import { createContext, useContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAdapters } from '../adapters/AdaptersContext';
import { api } from '../api/api';
import { createApiClient } from '../api/apiClient';
import { getTagsForEntity } from '../api/cacheTags';
import { subscribeToResume } from '../api/subscribeToResume';
import { selectSession, sessionExpired } from '../app/sessionSlice';
import { showToast } from '../design-system';
import { createQueue } from './createQueue';
import { OPERATION_KINDS } from './operationKinds';

const QueueContext = createContext(null);

// Stands for the queue while no company member is signed in.
const NO_OPERATIONS = [];
const EMPTY_QUEUE = { getOperations: () => NO_OPERATIONS, subscribe: () => () => undefined };

function createSessionQueue({ adapters, dispatch, token, userId }) {
  // This client has a fixed token, so no request of this queue can carry another user's.
  const { sendRequest } = createApiClient({
    server: adapters.server,
    getToken: () => token,
    onUnauthorized: () => dispatch(sessionExpired(token)),
  });
  return createQueue({
    userId,
    files: adapters.files,
    sendRequest,
    onSent: ({ kind }) =>
      dispatch(api.util.invalidateTags(getTagsForEntity(OPERATION_KINDS[kind].entityType))),
  });
}

function runQueue(queue) {
  function resumeQueue() {
    queue.load().then(queue.flushNow, () => {
      showToast({ tone: 'danger', message: "Your unsent work couldn't be read. Reopen the app." });
    });
  }

  queue.start();
  resumeQueue();
  const unsubscribe = subscribeToResume(resumeQueue);

  return () => {
    unsubscribe();
    queue.stop();
  };
}

/** Runs the signed-in company member's queue. */
export function QueueProvider({ children }) {
  const adapters = useAdapters();
  const dispatch = useDispatch();
  const { token, profile } = useSelector(selectSession);
  const userId = profile && profile.user.role !== 'client' ? profile.user.id : null;

  const queue = useMemo(
    () => userId && createSessionQueue({ adapters, dispatch, token, userId }),
    [adapters, dispatch, token, userId],
  );
  useEffect(() => (queue ? runQueue(queue) : undefined), [queue]);

  return <QueueContext value={queue}>{children}</QueueContext>;
}

/** Returns `{ enqueue, retry, discard, flushNow }`. See createQueue.js. */
export function useQueue() {
  return useContext(QueueContext);
}

/** Returns the user's operations in order. `status` is 'pending', 'failed' or, lately, 'sent'. */
export function useOperations() {
  const { subscribe, getOperations } = useQueue() ?? EMPTY_QUEUE;
  return useSyncExternalStore(subscribe, getOperations);
}
