import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { accountSwitched, signedIn, signedOut } from '../../app/sessionSlice';

const EMPTY_DRAFT = { body: '', attachments: [] };

const initialState = {
  /** `{ body, attachments }` by client id. unsentStorage.js keeps them and the outbox on the device. */
  drafts: {},
  /** Messages that the server has not confirmed: a draft plus `id`, `clientId`, `progress`, `error`. */
  outbox: [],
  /** The client whose thread is on screen. */
  visibleClientId: null,
};

export const messagesSlice = createSlice({
  name: 'messages',
  initialState,
  reducers: {
    draftChanged: (state, { payload: { clientId, ...changes } }) => {
      state.drafts[clientId] = { ...(state.drafts[clientId] ?? EMPTY_DRAFT), ...changes };
    },
    draftSubmitted: (state, { payload: { id, clientId } }) => {
      state.outbox.unshift({ ...state.drafts[clientId], id, clientId });
      delete state.drafts[clientId];
    },
    outgoingChanged: (state, { payload: { id, ...changes } }) => {
      state.outbox = state.outbox.map((entry) =>
        entry.id === id ? { ...entry, ...changes } : entry,
      );
    },
    outgoingRemoved: (state, { payload: id }) => {
      state.outbox = state.outbox.filter((entry) => entry.id !== id);
    },
    unsentMessagesRestored: (state, { payload: { drafts, outbox } }) => {
      state.drafts = { ...drafts, ...state.drafts };
      state.outbox.push(...outbox);
    },
    threadShown: (state, { payload: clientId }) => {
      state.visibleClientId = clientId;
    },
    threadHidden: (state, { payload: clientId }) => {
      if (state.visibleClientId === clientId) state.visibleClientId = null;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(signedIn, accountSwitched, signedOut), () => initialState);
  },
  selectors: {
    selectDraft: (messages, clientId) => messages.drafts[clientId] ?? EMPTY_DRAFT,
    selectDrafts: (messages) => messages.drafts,
    selectOutbox: (messages) => messages.outbox,
    selectVisibleClientId: (messages) => messages.visibleClientId,
  },
});

export const {
  draftChanged,
  draftSubmitted,
  outgoingChanged,
  outgoingRemoved,
  unsentMessagesRestored,
  threadShown,
  threadHidden,
} = messagesSlice.actions;

export const { selectDraft, selectDrafts, selectOutbox, selectVisibleClientId } =
  messagesSlice.selectors;
