import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { api } from '../api/api';
import { createApiClient } from '../api/apiClient';
import { assistantSlice } from '../features/assistant/assistantSlice';
import { messagesSlice } from '../features/messages/messagesSlice';
import { savedResponsesSlice } from '../offline/savedResponsesSlice';
import { appearanceSlice } from './appearanceSlice';
import { createPersistenceMiddleware } from './persistence';
import { selectToken, sessionExpired, sessionSlice } from './sessionSlice';

const rootReducer = combineSlices(
  api,
  appearanceSlice,
  assistantSlice,
  messagesSlice,
  savedResponsesSlice,
  sessionSlice,
);

function configureApiStore(apiClient, extraMiddleware = []) {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { apiClient } },
        // These development checks walk the whole API cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, ...extraMiddleware),
  });
}

export function createStore(adapters) {
  const apiClient = createApiClient({
    server: adapters.server,
    getToken: () => selectToken(store.getState()),
    onUnauthorized: (token) => store.dispatch(sessionExpired(token)),
  });
  const store = configureApiStore(apiClient, [createPersistenceMiddleware(adapters)]);
  return store;
}

/** A store whose requests carry `linkToken`. It has its own cache, no session and no storage. */
export function createLinkStore(adapters, linkToken) {
  return configureApiStore(createApiClient({ server: adapters.server, getToken: () => linkToken }));
}
