import { createSlice } from '@reduxjs/toolkit';
import { api } from '../api/api';

const SIGNED_OUT_STATE = {
  isRestored: true,
  token: null,
  /** The last answer of `GET /auth/me`: `{ user, company, accounts }`. */
  profile: null,
  /** True from sign-in until the user confirms one of the address's accounts. */
  isAccountUnconfirmed: false,
  /** True if the server ended the session, so that the sign-in screen can say why it appeared. */
  hasExpired: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { ...SIGNED_OUT_STATE, isRestored: false },
  reducers: {
    sessionRestored: (state, { payload: { token, profile } }) => ({
      ...SIGNED_OUT_STATE,
      token,
      profile,
    }),
    signedIn: (state, { payload: token }) => ({
      ...SIGNED_OUT_STATE,
      token,
      isAccountUnconfirmed: true,
    }),
    accountConfirmed: (state) => ({ ...state, isAccountUnconfirmed: false }),
    accountSwitched: (state, { payload: token }) => ({ ...SIGNED_OUT_STATE, token }),
    signedOut: () => SIGNED_OUT_STATE,
    /** The payload is the rejected token. A late rejection of an earlier token changes nothing. */
    sessionExpired: (state, { payload: token }) =>
      token === state.token ? { ...SIGNED_OUT_STATE, hasExpired: true } : state,
  },
  extraReducers: (builder) => {
    builder.addMatcher(api.endpoints.getProfile.matchFulfilled, (state, { payload: profile }) => {
      if (!state.token) return;
      state.profile = profile;
      if (profile.accounts.length <= 1) state.isAccountUnconfirmed = false;
    });
  },
  selectors: {
    selectSession: (session) => session,
    selectToken: (session) => session.token,
    selectProfile: (session) => session.profile,
  },
});

export const {
  sessionRestored,
  signedIn,
  accountConfirmed,
  accountSwitched,
  signedOut,
  sessionExpired,
} = sessionSlice.actions;

export const { selectSession, selectToken, selectProfile } = sessionSlice.selectors;
