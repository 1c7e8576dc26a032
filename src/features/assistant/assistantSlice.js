import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { accountSwitched, signedIn, signedOut } from '../../app/sessionSlice';

const MAX_EXCHANGE_COUNT = 30;

/** The chat outlives its screen, so opening a card or a tab loses nothing. */
const initialState = {
  draft: '',
  /** `{ id, message, toolRequest?, answer?, error? }`, oldest first. Pending without the last two. */
  exchanges: [],
};

export const assistantSlice = createSlice({
  name: 'assistant',
  initialState,
  reducers: {
    draftChanged: (state, { payload: draft }) => {
      state.draft = draft;
    },
    exchangeStarted: (state, { payload: exchange }) => {
      state.exchanges = [...state.exchanges, exchange].slice(-MAX_EXCHANGE_COUNT);
    },
    exchangeChanged: (state, { payload: { id, ...changes } }) => {
      state.exchanges = state.exchanges.map((exchange) =>
        exchange.id === id ? { ...exchange, ...changes } : exchange,
      );
    },
    chatCleared: (state) => {
      state.exchanges = [];
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(signedIn, accountSwitched, signedOut), () => initialState);
  },
  selectors: {
    selectDraft: (assistant) => assistant.draft,
    selectExchanges: (assistant) => assistant.exchanges,
    selectIsAnswerPending: (assistant) =>
      assistant.exchanges.some(({ answer, error }) => !answer && !error),
  },
});

export const { chatCleared, draftChanged, exchangeChanged, exchangeStarted } =
  assistantSlice.actions;

export const { selectDraft, selectExchanges, selectIsAnswerPending } = assistantSlice.selectors;
