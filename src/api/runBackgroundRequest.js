import { subscribeToLiveEvents } from './liveEvents';

// Only matters when the socket is down or an event is lost.
const FALLBACK_POLL_INTERVAL_MS = 3000;
const TIMEOUT_MS = 90_000;

function createFailure(code, message) {
  return { error: { status: null, code, message, fields: {} } };
}

/** Remembers events from now on, because one can arrive before the response that has its id. */
function watchChanges() {
  const changedIds = new Set();
  let onChange;
  const stop = subscribeToLiveEvents(({ id }) => {
    changedIds.add(id);
    onChange?.();
  });

  function waitForChange(id, timeoutMs) {
    return new Promise((resolve) => {
      const timeoutId = setTimeout(resolve, timeoutMs);
      onChange = () => {
        if (!changedIds.delete(id)) return;
        clearTimeout(timeoutId);
        resolve();
      };
      onChange();
    });
  }

  return { waitForChange, stop };
}

/**
 * The body of a `queryFn` for background work: POSTs `body` to `url`, then reads the resource at
 * `<resourcePath>/<id>` when its live event arrives. A failed resource becomes an error.
 */
export async function runBackgroundRequest(baseQuery, { url, body, resourcePath }) {
  const deadline = Date.now() + TIMEOUT_MS;
  const changes = watchChanges();
  try {
    let result = await baseQuery({ url, method: 'POST', body });
    while (result.data?.status === 'pending') {
      if (Date.now() > deadline) return createFailure('timeout', 'This took too long. Try again.');
      await changes.waitForChange(result.data.id, FALLBACK_POLL_INTERVAL_MS);
      result = await baseQuery({ url: `${resourcePath}/${result.data.id}` });
    }
    return result.data?.status === 'failed'
      ? createFailure(result.data.code, result.data.message)
      : result;
  } finally {
    changes.stop();
  }
}
