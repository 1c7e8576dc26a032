import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { subscribeToNetworkStatus } from './networkStatus';

function subscribeToDeviceEvents(dispatch, { onFocus, onFocusLost, onOnline, onOffline }) {
  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    dispatch(appState === 'active' ? onFocus() : onFocusLost()),
  );
  const unsubscribeFromNetwork = subscribeToNetworkStatus((isOnline) =>
    dispatch(isOnline ? onOnline() : onOffline()),
  );

  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
  };
}

/** Refetches the store's active queries when the app returns to the foreground or reconnects. */
export function useRefetchListeners(store) {
  useEffect(() => setupListeners(store.dispatch, subscribeToDeviceEvents), [store]);
}
