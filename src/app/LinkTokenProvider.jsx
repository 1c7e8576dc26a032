import { useMemo } from 'react';
import { Provider } from 'react-redux';
import { useAdapters } from '../adapters/AdaptersContext';
import { useRefetchListeners } from '../api/useRefetchListeners';
import { OverlayProvider } from '../design-system';
import { createLinkStore } from './createStore';

/**
 * API hooks below this component send a proposal or payment link's `token` and use a separate
 * cache. An expired link is an ordinary 401 query error and leaves a signed-in session alone.
 */
export function LinkTokenProvider({ token, children }) {
  const adapters = useAdapters();
  const store = useMemo(() => createLinkStore(adapters, token), [adapters, token]);
  useRefetchListeners(store);

  // A sheet renders at the nearest OverlayProvider, which must be inside the link's store.
  return (
    <Provider key={token} store={store}>
      <OverlayProvider>{children}</OverlayProvider>
    </Provider>
  );
}
