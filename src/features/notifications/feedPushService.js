import { api } from '../../api/api';
import { selectVisibleClientId } from '../messages/messagesSlice';

/** Passes the notification that a live event names to `push`, unless its thread is on screen. */
export function feedPushService(push, notificationId) {
  return async (dispatch, getState) => {
    const { data: notification, isSuccess } = await dispatch(
      api.endpoints.getNotification.initiate(
        { id: notificationId },
        { subscribe: false, forceRefetch: true },
      ),
    );
    if (!isSuccess || notification.readAt) return;

    const isThreadVisible =
      notification.kind === 'message' &&
      notification.recordId === selectVisibleClientId(getState());
    if (!isThreadVisible) await push.receive(notification);
  };
}
