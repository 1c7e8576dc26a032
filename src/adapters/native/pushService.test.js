import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotification } from '../../../dev/testing/messageRecords';
import { createPushService } from './pushService';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const SHOWN_NOTIFICATION = {
  id: 'notification-1',
  data: { kind: 'message', recordId: 'client-1' },
};
const PRESS_MESSAGE = {
  notification: { id: 'notification-1', kind: 'message', recordId: 'client-1' },
  isPressed: true,
};

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));

afterEach(() => jest.restoreAllMocks());

it('shows a received notification on the channel that it registered', async () => {
  const push = createPushService();
  await push.register();

  await push.receive(createNotification());

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    ...SHOWN_NOTIFICATION,
    android: { channelId: notifee.createChannel.mock.lastCall[0].id },
  });
});

it("keeps a user's markup as text on Android", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createPushService().receive(createNotification({ body: '<b>Hi' }));

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe('&lt;b>Hi');
});

it('reports a press to its listeners', async () => {
  const listener = jest.fn();
  createPushService().onMessage(listener);
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;

  await handleEvent({ type: EventType.PRESS, detail: { notification: SHOWN_NOTIFICATION } });

  expect(listener).toHaveBeenCalledWith(PRESS_MESSAGE);
});

it('reports the press that started the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: SHOWN_NOTIFICATION });
  const listener = jest.fn();
  const push = createPushService();
  push.onMessage(listener);

  await push.register();

  expect(listener).toHaveBeenCalledWith(PRESS_MESSAGE);
});
