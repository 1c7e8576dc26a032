import { createSlice } from '@reduxjs/toolkit';
import { api } from '../api/api';

/** The query endpoints whose responses are stored on the device. Read them with `useSavedQuery`. */
export const SAVED_ENDPOINTS = ['getCrewSchedule', 'getCrewInstallations', 'getCrewStock'];

const RETENTION_MS = 14 * 24 * 60 * 60 * 1000;

export function getResponseKey(endpointName, args) {
  return `${endpointName}(${JSON.stringify(args ?? {})})`;
}

/** `{ data, requestedAt }` by response key. It is emptied with the API cache, at sign-out. */
export const savedResponsesSlice = createSlice({
  name: 'savedResponses',
  initialState: {},
  reducers: {
    responsesRestored: (state, { payload }) => payload,
    responseReceived: (state, { payload: { key, data, requestedAt } }) => {
      const isRecent = ([, response]) => requestedAt - response.requestedAt < RETENTION_MS;
      const recentResponses = Object.fromEntries(Object.entries(state).filter(isRecent));
      return { ...recentResponses, [key]: { data, requestedAt } };
    },
  },
  extraReducers: (builder) => builder.addCase(api.util.resetApiState, () => ({})),
  selectors: { selectSavedResponses: (responses) => responses },
});

export const { responsesRestored, responseReceived } = savedResponsesSlice.actions;
export const { selectSavedResponses } = savedResponsesSlice.selectors;
