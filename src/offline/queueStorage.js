/** The queue's stored format, which later releases must read. It is described in docs/crews.md. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { OPERATION_KINDS } from './operationKinds';

export const SCHEMA_VERSION = 1;

const UNREADABLE_ERROR = {
  code: 'unreadable',
  message: "This version of the app can't read this item. Update Eavelight to send it.",
};

function parseOperation(text) {
  try {
    const operation = JSON.parse(text);
    const isKnown = operation.schemaVersion === SCHEMA_VERSION && operation.kind in OPERATION_KINDS;
    return isKnown ? operation : null;
  } catch {
    return null;
  }
}

/** Represents an item in memory only, so that the stored text stays intact for a later release. */
function createUnreadableOperation(id) {
  return { id, kind: null, sequence: 0, payload: {}, status: 'failed', error: UNREADABLE_ERROR };
}

/** Stores each of a user's operations under its own key, so that no write can lose another one. */
export function createQueueStorage(userId) {
  const keyPrefix = `offline-queue:${userId}:`;

  async function loadOperations() {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const textsByKey = await AsyncStorage.getMany(keys);
    return keys
      .map(
        (key) =>
          parseOperation(textsByKey[key]) ?? createUnreadableOperation(key.slice(keyPrefix.length)),
      )
      .sort((first, second) => first.sequence - second.sequence);
  }

  return {
    loadOperations,
    saveOperation: (operation) =>
      AsyncStorage.setItem(keyPrefix + operation.id, JSON.stringify(operation)),
    removeOperation: ({ id }) => AsyncStorage.removeItem(keyPrefix + id),
  };
}
