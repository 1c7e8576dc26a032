import { useEffect, useState } from 'react';
import { Provider, useSelector } from 'react-redux';
import { AdaptersProvider, useAdapters } from '../adapters/AdaptersContext';
import { useNetworkStatus } from '../api/networkStatus';
import { useRefetchListeners } from '../api/useRefetchListeners';
import { OfflineNotice } from '../design-system';
import { QueueProvider } from '../offline/QueueProvider';
import { useLiveUpdates } from '../realtime/useLiveUpdates';
import { selectAppearance } from './appearanceSlice';
import { createStore } from './createStore';
import { ErrorBoundary } from './ErrorBoundary';
import { restorePersistedState } from './persistence';
import { selectSession } from './sessionSlice';

function AppFrame({ DesignProvider, children }) {
  const { haptics, splash } = useAdapters();
  const appearance = useSelector(selectAppearance);
  const { isRestored } = useSelector(selectSession);
  const { isOnline } = useNetworkStatus();
  useLiveUpdates();

  // The splash screen covers the restore, so neither sign-in nor the wrong theme flashes.
  useEffect(() => {
    if (isRestored) splash.hide();
  }, [isRestored, splash]);

  return (
    <DesignProvider mode={appearance} haptics={haptics}>
      <OfflineNotice isVisible={!isOnline}>
        <ErrorBoundary>{isRestored && children}</ErrorBoundary>
      </OfflineNotice>
    </DesignProvider>
  );
}

/**
 * Everything above navigation, shared by the phone app and the browser portal. `DesignProvider` is
 * DesignSystemProvider or BrowserDesignSystemProvider.
 */
export function AppProviders({ adapters, DesignProvider, children }) {
  const [store] = useState(() => createStore(adapters));
  useRefetchListeners(store);

  useEffect(() => {
    store.dispatch(restorePersistedState(adapters));
  }, [adapters, store]);

  return (
    <AdaptersProvider adapters={adapters}>
      <Provider store={store}>
        <QueueProvider>
          <AppFrame DesignProvider={DesignProvider}>{children}</AppFrame>
        </QueueProvider>
      </Provider>
    </AdaptersProvider>
  );
}
