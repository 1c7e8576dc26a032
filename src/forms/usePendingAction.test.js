import { act, renderHook } from '@testing-library/react-native';
import { usePendingAction } from './usePendingAction';

it('runs one action for two calls before a render', async () => {
  const { runAction } = renderHook(usePendingAction).result.current;
  const action = jest.fn(async () => undefined);

  await act(() => Promise.all([runAction('send', action), runAction('send', action)]));

  expect(action).toHaveBeenCalledTimes(1);
});

it('runs an action after the previous one has finished', async () => {
  const { result } = renderHook(usePendingAction);
  const action = jest.fn(async () => undefined);

  await act(() => result.current.runAction('send', action));
  await act(() => result.current.runAction('send', action));

  expect(action).toHaveBeenCalledTimes(2);
});
