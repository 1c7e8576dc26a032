import AsyncStorage from '@react-native-async-storage/async-storage';
import { selectProfile, signedOut } from '../../app/sessionSlice';
import { selectDrafts, selectOutbox, unsentMessagesRestored } from './messagesSlice';

const STORAGE_KEY_PREFIX = 'unsent-messages:';
const INTERRUPTED_ERROR = { message: 'The app was closed.' };

function selectUserId(state) {
  return selectProfile(state)?.user.id;
}

/** A phone's picked file is a path. A browser's is a `File`, which cannot be stored. */
function isStorable({ file }) {
  return !file || Boolean(file.formDataPart.uri);
}

function serializeMessage(message) {
  return { ...message, attachments: message.attachments.filter(isStorable) };
}

function hasContent({ body, attachments }) {
  return Boolean(body.trim()) || attachments.length > 0;
}

function serializeUnsentMessages(state) {
  const drafts = Object.entries(selectDrafts(state))
    .map(([clientId, draft]) => [clientId, serializeMessage(draft)])
    .filter(([, draft]) => hasContent(draft));
  // No request survives a restart, so each entry is restored as failed, with Retry.
  const outbox = selectOutbox(state)
    .map((entry) => ({ ...serializeMessage(entry), error: INTERRUPTED_ERROR }))
    .filter(hasContent);
  return JSON.stringify({ drafts: Object.fromEntries(drafts), outbox });
}

/** Stores each account's drafts and outbox, and deletes those of every account at sign-out. */
export function startSavingUnsentMessages(startListening) {
  startListening({
    predicate: (action, state, previousState) =>
      Boolean(selectUserId(state)) && selectUserId(state) !== selectUserId(previousState),
    effect: async (action, { dispatch, getState }) => {
      const userId = selectUserId(getState());
      const stored = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY_PREFIX + userId));
      if (stored && selectUserId(getState()) === userId) dispatch(unsentMessagesRestored(stored));
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      Boolean(selectUserId(state)) &&
      (selectDrafts(state) !== selectDrafts(previousState) ||
        selectOutbox(state) !== selectOutbox(previousState)),
    effect: (action, { getState }) =>
      AsyncStorage.setItem(
        STORAGE_KEY_PREFIX + selectUserId(getState()),
        serializeUnsentMessages(getState()),
      ),
  });

  startListening({
    actionCreator: signedOut,
    effect: async () => {
      const keys = await AsyncStorage.getAllKeys();
      const unsentKeys = keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
      await Promise.all(unsentKeys.map((key) => AsyncStorage.removeItem(key)));
    },
  });
}
