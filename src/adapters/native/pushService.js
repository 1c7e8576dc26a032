import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

const CHANNEL = {
  id: 'updates',
  name: 'Messages and updates',
  importance: AndroidImportance.HIGH,
};

/** notifee renders text as HTML on Android. */
function escapeText(text) {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}

function toLocalNotification({ id, kind, recordId, ...texts }) {
  const body = escapeText(texts.body);
  return {
    id,
    title: escapeText(texts.title),
    body,
    // notifee accepts no null value.
    data: { kind, recordId: recordId ?? '' },
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      color: '#6D29D9',
      pressAction: { id: 'default' },
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
  };
}

/**
 * The PushService. No vendor wakes a closed app: the live socket feeds `receive`, which shows a
 * local notification. `onMessage` listeners get `{ notification, isPressed }`.
 */
export function createPushService() {
  const listeners = new Set();
  let hasRegistered = false;
  let missedNotification = null;

  function emitMessage(message) {
    listeners.forEach((listener) => listener(message));
  }

  function emitPress({ id, data }) {
    emitMessage({ notification: { id, ...data }, isPressed: true });
  }

  async function handleEvent({ type, detail }) {
    if (type !== EventType.PRESS) return;
    if (listeners.size > 0) emitPress(detail.notification);
    else missedNotification = detail.notification;
  }

  /**
   * A press that starts the app happens before any listener exists. Android reports it through
   * `getInitialNotification`; iOS, under the scene life cycle, only as an event.
   */
  async function emitLaunchPress() {
    const launch = await notifee.getInitialNotification();
    const notification = launch?.notification ?? missedNotification;
    if (notification) emitPress(notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    /** Creates the Android channel, and asks for permission if the user has not yet decided. */
    async register() {
      await notifee.createChannel(CHANNEL);
      await notifee.requestPermission();
      // Android keeps reporting the launch press, which must not reach the next account.
      if (hasRegistered) return;
      hasRegistered = true;
      await emitLaunchPress();
    },

    /** Removes the shown notifications, which belong to the account that is leaving. */
    unregister: () => notifee.cancelAllNotifications(),

    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async receive(notification) {
      emitMessage({ notification, isPressed: false });
      // iOS rejects a notification that the user has not allowed.
      const { authorizationStatus } = await notifee.getNotificationSettings();
      if (authorizationStatus === AuthorizationStatus.DENIED) return;
      await notifee.displayNotification(toLocalNotification(notification));
    },
  };
}
