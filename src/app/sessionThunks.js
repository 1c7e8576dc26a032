import { api } from '../api/api';
import { accountSwitched, signedOut } from './sessionSlice';

// This bypasses RTK Query, whose requests are aborted when the token changes. It is not awaited:
// the device forgets the token even if the server cannot be reached.
function revokeCurrentToken(apiClient) {
  apiClient.sendRequest({ url: '/auth/sign-out', method: 'POST' });
}

export function signOut() {
  return (dispatch, getState, { apiClient }) => {
    revokeCurrentToken(apiClient);
    dispatch(signedOut());
  };
}

/**
 * Rejects with an ApiError if the deletion is refused. It bypasses RTK Query because the socket may
 * end the session, and so abort the request, before the response arrives.
 */
export function deleteSignIn() {
  return async (dispatch, getState, { apiClient }) => {
    const { error } = await apiClient.sendRequest({ url: '/users/me', method: 'DELETE' });
    if (error) throw error;
    dispatch(signedOut());
  };
}

/** Rejects with an ApiError, leaving the current session as it is, if the switch fails. */
export function switchAccount(userId) {
  return async (dispatch, getState, { apiClient }) => {
    const request = api.endpoints.switchAccount.initiate({ body: { userId } }, { track: false });
    const { token } = await dispatch(request).unwrap();
    revokeCurrentToken(apiClient);
    dispatch(accountSwitched(token));
  };
}
