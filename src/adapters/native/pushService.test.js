import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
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

async function pressNotification() {
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;
  await handleEvent({ type: EventType.PRESS, detail: { notification: SHOWN_NOTIFICATION } });
}

function subscribe(push) {
  const listener = jest.fn();
  push.onMessage(listener);
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
});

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
  const listener = subscribe(createPushService());

  await pressNotification();

  expect(listener).toHaveBeenCalledWith(PRESS_MESSAGE);
});

it('ignores a dismissed notification', async () => {
  const listener = subscribe(createPushService());
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;

  await handleEvent({ type: EventType.DISMISSED, detail: { notification: SHOWN_NOTIFICATION } });

  expect(listener).not.toHaveBeenCalled();
});

describe('the press that started the app', () => {
  it('is reported from the initial notification', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: SHOWN_NOTIFICATION });
    const push = createPushService();
    const listener = subscribe(push);

    await push.register();

    expect(listener).toHaveBeenCalledWith(PRESS_MESSAGE);
  });

  it('is reported from an event that preceded every listener', async () => {
    const push = createPushService();
    await pressNotification();
    const listener = subscribe(push);

    await push.register();

    expect(listener).toHaveBeenCalledWith(PRESS_MESSAGE);
  });

  it('is not reported again when another account registers', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: SHOWN_NOTIFICATION });
    const push = createPushService();
    await push.register();
    const listener = subscribe(push);

    await push.register();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('when notifications are denied', () => {
  beforeEach(() => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.DENIED,
    });
  });

  it('displays nothing', async () => {
    await createPushService().receive(createNotification());

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  it('still passes the notification to its listeners', async () => {
    const push = createPushService();
    const listener = subscribe(push);

    await push.receive(createNotification());

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ isPressed: false }));
  });
});

it('rejects when the system cannot display the notification', async () => {
  notifee.displayNotification.mockRejectedValueOnce(new Error('Invalid notification'));

  await expect(createPushService().receive(createNotification())).rejects.toThrow('Invalid');
});
