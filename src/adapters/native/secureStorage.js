import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

// The keychain holds one credential per service, so each key is its own service.
function getService(key) {
  return `com.eavelight.app.${key}`;
}

async function getItem(key) {
  const credentials = await getGenericPassword({ service: getService(key) });
  return credentials ? credentials.password : null;
}

async function setItem(key, value) {
  const result = await setGenericPassword(key, value, {
    service: getService(key),
    // Readable while the phone is locked, and never restored to another device from a backup.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  if (!result) {
    throw new Error(`The keychain did not store key "${key}"`);
  }
}

async function removeItem(key) {
  await resetGenericPassword({ service: getService(key) });
}

export const secureStorage = { getItem, setItem, removeItem };
