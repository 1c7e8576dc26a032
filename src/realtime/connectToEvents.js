const SESSION_ENDED_CLOSE_CODE = 4401;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff. The jitter spreads out the reconnections that follow a server restart. */
function calculateRetryDelay(retryCount) {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Keeps a WebSocket to `/events` open until `disconnect` is called or the session ends.
 * `onReconnect` runs when a connection is ready after a gap in which events may have been missed.
 */
export function connectToEvents({ server, token, onEvent, onReconnect, onSessionEnded }) {
  let socket;
  let retryTimer;
  let retryCount = 0;
  let hasMissedEvents = false;

  function handleMessage({ data }) {
    const event = JSON.parse(data);
    if (event.type !== 'ready') {
      onEvent(event);
      return;
    }
    retryCount = 0;
    if (hasMissedEvents) onReconnect();
  }

  function handleClose({ code }) {
    if (code === SESSION_ENDED_CLOSE_CODE) {
      onSessionEnded();
      return;
    }
    retryTimer = setTimeout(reconnect, calculateRetryDelay(retryCount));
    retryCount += 1;
  }

  function connect() {
    socket = server.createSocket(`${server.baseUrl.replace(/^http/, 'ws')}/events`);
    // The token is sent as a message because URLs are written to logs.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  function disconnect() {
    clearTimeout(retryTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function reconnect() {
    disconnect();
    hasMissedEvents = true;
    connect();
  }

  connect();
  return { reconnect, disconnect };
}
