/**
 * A PushService that shows nothing. `received` lists what the live socket fed it, and
 * `emitTestMessage({ notification, isPressed })` sends its listeners an event.
 */
export function createFakePushService() {
  const listeners = new Set();
  const received = [];

  function emitTestMessage(message) {
    listeners.forEach((listener) => listener(message));
  }

  return {
    received,
    emitTestMessage,
    register: async () => undefined,
    unregister: async () => {
      received.length = 0;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async receive(notification) {
      received.push(notification);
      emitTestMessage({ notification, isPressed: false });
    },
  };
}
