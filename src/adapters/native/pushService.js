import notifee, { AndroidImportance, AndroidStyle, EventType } from '@notifee/react-native';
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

  function emitMessage(message) {
    listeners.forEach((listener) => listener(message));
  }

  function emitPress({ id, data }) {
    emitMessage({ notification: { id, ...data }, isPressed: true });
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) emitPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    /** Creates the Android channel, and asks for permission if the user has not yet decided. */
    async register() {
      await notifee.createChannel(CHANNEL);
      await notifee.requestPermission();
      // A press that started the app happened before any listener existed.
      const launch = await notifee.getInitialNotification();
      if (launch) emitPress(launch.notification);
    },

    /** Removes the shown notifications, which belong to the account that is leaving. */
    unregister: () => notifee.cancelAllNotifications(),

    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async receive(notification) {
      emitMessage({ notification, isPressed: false });
      await notifee.displayNotification(toLocalNotification(notification));
    },
  };
}
