import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useAdapters } from '../adapters/AdaptersContext';
import { addTagTypes as allTags, api } from '../api/api';
import { getTagsForEntity } from '../api/cacheTags';
import { subscribeToNetworkStatus } from '../api/networkStatus';
import { selectToken, sessionExpired } from '../app/sessionSlice';
import { connectToEvents } from './connectToEvents';

/** While signed in, refetches the data that other users' changes make stale. */
export function useLiveUpdates() {
  const { server } = useAdapters();
  const dispatch = useDispatch();
  const token = useSelector(selectToken);

  useEffect(() => {
    if (!token) return undefined;

    const connection = connectToEvents({
      server,
      token,
      onEvent: (event) => dispatch(api.util.invalidateTags(getTagsForEntity(event.type))),
      onReconnect: () => dispatch(api.util.invalidateTags(allTags)),
      onSessionEnded: () => dispatch(sessionExpired(token)),
    });

    // A phone drops sockets without a close event when it suspends the app or changes network.
    const unsubscribeFromNetwork = subscribeToNetworkStatus((isOnline) => {
      if (isOnline) connection.reconnect();
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') connection.reconnect();
    });

    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      connection.disconnect();
    };
  }, [dispatch, server, token]);
}
