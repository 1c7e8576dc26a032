const listeners = new Set();

/** Calls `listener({ type, id })` for each live event, until the returned function is called. */
export function subscribeToLiveEvents(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function publishLiveEvent(event) {
  listeners.forEach((listener) => listener(event));
}
