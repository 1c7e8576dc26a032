import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAdapters } from '../adapters/AdaptersContext';
import { addTagTypes as allTags, api } from '../api/api';
import { publishLiveEvent } from '../api/liveEvents';
import { subscribeToResume } from '../api/subscribeToResume';
import { selectToken, sessionExpired } from '../app/sessionSlice';
import { feedPushService } from '../features/notifications/feedPushService';
import { connectToEvents } from './connectToEvents';
import { createInvalidator } from './createInvalidator';

/** While signed in, refetches the data that other users' changes make stale. */
export function useLiveUpdates() {
  // The browser portal has no `push` adapter.
  const { server, push } = useAdapters();
  const dispatch = useDispatch();
  const token = useSelector(selectToken);

  useEffect(() => {
    if (!token) return undefined;

    const invalidateQueries = createInvalidator(dispatch);

    function handleEvent(event) {
      publishLiveEvent(event);
      invalidateQueries(event);
      if (push && event.type === 'notification') dispatch(feedPushService(push, event.id));
    }

    const connection = connectToEvents({
      server,
      token,
      onEvent: handleEvent,
      onReconnect: () => dispatch(api.util.invalidateTags(allTags)),
      onSessionEnded: () => dispatch(sessionExpired(token)),
    });

    // A phone drops sockets without a close event when it suspends the app or changes network.
    const unsubscribe = subscribeToResume(connection.reconnect);

    return () => {
      unsubscribe();
      connection.disconnect();
    };
  }, [dispatch, push, server, token]);
}
