import { connectToEvents } from './connectToEvents';

const ABNORMAL_CLOSE = { code: 1006 };
const READY_MESSAGE = { data: '{"type":"ready"}' };

function connect() {
  const sockets = [];
  const createSocket = (url) => {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  };
  const callbacks = { onEvent: jest.fn(), onReconnect: jest.fn(), onSessionEnded: jest.fn() };
  const server = { baseUrl: 'https://api.test', createSocket };
  return { sockets, ...callbacks, ...connectToEvents({ server, token: 'secret', ...callbacks }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends the token in the first message instead of the URL', () => {
  const { sockets } = connect();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.test/events');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"secret"}');
});

it('reports a reconnection but not the first connection', () => {
  const { sockets, onReconnect } = connect();

  sockets[0].onmessage(READY_MESSAGE);
  sockets[0].onclose(ABNORMAL_CLOSE);
  jest.runOnlyPendingTimers();
  sockets[1].onmessage(READY_MESSAGE);

  expect(onReconnect).toHaveBeenCalledTimes(1);
});

it('increases the delay after repeated failures', () => {
  const { sockets } = connect();
  for (const index of [0, 1]) {
    sockets[index].onclose(ABNORMAL_CLOSE);
    jest.runOnlyPendingTimers();
  }

  sockets[2].onclose(ABNORMAL_CLOSE);
  jest.advanceTimersByTime(1999);

  expect(sockets).toHaveLength(3);
});

it('ends the session without reconnecting on close code 4401', () => {
  const { sockets, onSessionEnded } = connect();

  sockets[0].onclose({ code: 4401 });
  jest.runOnlyPendingTimers();

  expect(onSessionEnded).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

it('cancels a pending retry on disconnect', () => {
  const { sockets, disconnect } = connect();

  sockets[0].onclose(ABNORMAL_CLOSE);
  disconnect();
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});
