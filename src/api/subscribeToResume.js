import { AppState } from 'react-native';
import { subscribeToNetworkStatus } from './networkStatus';

/**
 * Calls `listener` when the device reconnects or the app returns to the foreground. Returns a
 * function that unsubscribes.
 */
export function subscribeToResume(listener) {
  const unsubscribeFromNetwork = subscribeToNetworkStatus((isOnline) => {
    if (isOnline) listener();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
  };
}
