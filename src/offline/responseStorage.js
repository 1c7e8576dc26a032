import AsyncStorage from '@react-native-async-storage/async-storage';
import { isAnyOf } from '@reduxjs/toolkit';
import { api } from '../api/api';
import { selectProfile } from '../app/sessionSlice';
import { PICTURE_DIRECTORY } from './pictures';
import {
  getResponseKey,
  responseReceived,
  SAVED_ENDPOINTS,
  selectSavedResponses,
} from './savedResponsesSlice';

const STORAGE_KEY = 'saved-responses';
// Increase this when a saved response changes shape. Responses of another version are ignored.
const SCHEMA_VERSION = 1;

/** Resolves to the responses that were stored for `userId`. */
export async function loadSavedResponses(userId) {
  const stored = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
  const isUsable = stored?.schemaVersion === SCHEMA_VERSION && stored.userId === userId;
  return isUsable ? stored.responses : {};
}

/** Stores each response of SAVED_ENDPOINTS, and deletes them and their pictures at sign-out. */
export function startSavingResponses(startListening, { files }) {
  startListening({
    matcher: isAnyOf(...SAVED_ENDPOINTS.map((name) => api.endpoints[name].matchFulfilled)),
    effect: async ({ meta }, { dispatch, getState }) => {
      const { endpointName, originalArgs } = meta.arg;
      const query = api.endpoints[endpointName].select(originalArgs)(getState());
      // The cache has no such request if the user signed out while it was in flight.
      if (query.requestId !== meta.requestId) return;

      const key = getResponseKey(endpointName, originalArgs);
      dispatch(responseReceived({ key, data: query.data, requestedAt: query.startedTimeStamp }));
      const stored = {
        schemaVersion: SCHEMA_VERSION,
        userId: selectProfile(getState()).user.id,
        responses: selectSavedResponses(getState()),
      };
      await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(stored));
    },
  });

  startListening({
    actionCreator: api.util.resetApiState,
    // The portal has no `files` adapter, and so no pictures.
    effect: () =>
      Promise.all([
        AsyncStorage.removeItem(STORAGE_KEY),
        files?.removeDirectory(PICTURE_DIRECTORY),
      ]),
  });
}
