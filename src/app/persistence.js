import AsyncStorage from '@react-native-async-storage/async-storage';
import { createListenerMiddleware } from '@reduxjs/toolkit';
import { api } from '../api/api';
import { startSavingUnsentMessages } from '../features/messages/unsentStorage';
import { loadSavedResponses, startSavingResponses } from '../offline/responseStorage';
import { responsesRestored } from '../offline/savedResponsesSlice';
import { appearanceChanged } from './appearanceSlice';
import { selectSession, selectToken, sessionRestored } from './sessionSlice';

// The token and the profile are one item, so a profile is never stored with another user's token.
export const SESSION_STORAGE_KEY = 'session';
const APPEARANCE_STORAGE_KEY = 'appearance';

function createChangePredicate(selector) {
  return (action, state, previousState) =>
    !sessionRestored.match(action) && selector(state) !== selector(previousState);
}

/** Stores the session and the appearance, and clears the API cache when the token changes. */
export function createPersistenceMiddleware({ secureStorage, files }) {
  const { middleware, startListening } = createListenerMiddleware();
  startSavingResponses(startListening, { files });
  startSavingUnsentMessages(startListening);

  startListening({
    predicate: createChangePredicate(selectToken),
    effect: (action, { dispatch }) => dispatch(api.util.resetApiState()),
  });

  startListening({
    predicate: createChangePredicate(selectSession),
    effect: (action, { getState }) => {
      const { token, profile } = selectSession(getState());
      return token
        ? secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify({ token, profile }))
        : secureStorage.removeItem(SESSION_STORAGE_KEY);
    },
  });

  startListening({
    actionCreator: appearanceChanged,
    effect: (action) => AsyncStorage.setItem(APPEARANCE_STORAGE_KEY, action.payload),
  });

  return middleware;
}

/** A thunk that loads the stored state. It needs no network, so an offline start stays signed in. */
export function restorePersistedState({ secureStorage }) {
  return async (dispatch) => {
    // Unreadable storage counts as empty: the user can then sign in instead of being locked out.
    const [appearance, session] = await Promise.allSettled([
      AsyncStorage.getItem(APPEARANCE_STORAGE_KEY),
      secureStorage.getItem(SESSION_STORAGE_KEY).then(JSON.parse),
    ]);

    if (appearance.value) dispatch(appearanceChanged(appearance.value));
    const { token = null, profile = null } = session.value ?? {};
    dispatch(responsesRestored(await loadSavedResponses(profile?.user.id).catch(() => ({}))));
    dispatch(sessionRestored({ token, profile }));
  };
}
