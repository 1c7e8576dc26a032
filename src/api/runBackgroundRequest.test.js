import { publishLiveEvent } from './liveEvents';
import { runBackgroundRequest } from './runBackgroundRequest';

const READY_RESULT = { data: { id: 'render-1', status: 'ready' } };
const EVENT = { type: 'render', id: 'render-1' };

beforeEach(() => jest.useFakeTimers());

function startRequest() {
  const baseQuery = jest
    .fn()
    .mockResolvedValueOnce({ data: { id: 'render-1', status: 'pending' } })
    .mockResolvedValue(READY_RESULT);
  const request = { url: '/designs/generate', resourcePath: '/renders' };
  return { baseQuery, result: runBackgroundRequest(baseQuery, request) };
}

it('reads the resource when its event arrives', async () => {
  const { result } = startRequest();
  await jest.advanceTimersByTimeAsync(0);

  publishLiveEvent(EVENT);

  expect(await result).toEqual(READY_RESULT);
});

it('uses an event that precedes the response to the POST', async () => {
  const { result } = startRequest();

  publishLiveEvent(EVENT);

  expect(await result).toEqual(READY_RESULT);
});

it('ignores the event of another resource', async () => {
  const { baseQuery } = startRequest();

  publishLiveEvent({ ...EVENT, id: 'render-2' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(baseQuery).toHaveBeenCalledTimes(1);
});

it('polls when no event arrives', async () => {
  const { result } = startRequest();

  await jest.advanceTimersByTimeAsync(3000);

  expect(await result).toEqual(READY_RESULT);
});
