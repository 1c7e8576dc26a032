import { v4 as generateUuid } from 'uuid';
import { api } from '../../api/api';
import { isApiError } from '../../api/ApiError';
import {
  exchangeChanged,
  exchangeStarted,
  selectExchanges,
  selectIsAnswerPending,
} from './assistantSlice';

// The server's limit.
const MAX_HISTORY_TURN_COUNT = 6;

/** Sends or retries the newest exchange. After a failure it stays, with its `error`. */
export function requestAnswer() {
  return async (dispatch, getState) => {
    const exchanges = selectExchanges(getState());
    const { id, message, toolRequest } = exchanges[exchanges.length - 1];
    const history = exchanges
      .flatMap(({ answer }) => (answer ? [answer.turn] : []))
      .slice(-MAX_HISTORY_TURN_COUNT);

    dispatch(exchangeChanged({ id, error: null }));
    const body = { message, toolRequest, history };
    try {
      const request = api.endpoints.askAssistant.initiate({ body }, { track: false });
      dispatch(exchangeChanged({ id, answer: await dispatch(request).unwrap() }));
    } catch (error) {
      if (!isApiError(error)) throw error;
      dispatch(exchangeChanged({ id, error }));
    }
  };
}

/** `toolRequest` comes from a choice. Only one question is open at a time. */
export function askQuestion(message, toolRequest) {
  return async (dispatch, getState) => {
    if (selectIsAnswerPending(getState())) return;
    dispatch(exchangeStarted({ id: generateUuid(), message, toolRequest }));
    await dispatch(requestAnswer());
  };
}
