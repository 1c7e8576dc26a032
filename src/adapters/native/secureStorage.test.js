import { setGenericPassword } from 'react-native-keychain';
import { secureStorage } from './secureStorage';

// The keychain holds one credential per service and returns false for an unknown service.
jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    getGenericPassword: async ({ service }) => credentialsByService.get(service) ?? false,
    resetGenericPassword: async ({ service }) => credentialsByService.delete(service),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      credentialsByService.set(service, { username, password, service });
      return { service };
    }),
  };
});

describe('secureStorage', () => {
  it('returns null for an unknown key', async () => {
    expect(await secureStorage.getItem('unknown')).toBeNull();
  });

  it('keeps a value when another key is written', async () => {
    await secureStorage.setItem('first', 'one');
    await secureStorage.setItem('second', 'two');

    expect(await secureStorage.getItem('first')).toBe('one');
  });

  it('returns null for a removed key', async () => {
    await secureStorage.setItem('token', 'secret');
    await secureStorage.removeItem('token');

    expect(await secureStorage.getItem('token')).toBeNull();
  });

  it('rejects when the keychain does not store the value', async () => {
    setGenericPassword.mockResolvedValueOnce(false);

    await expect(secureStorage.setItem('token', 'secret')).rejects.toThrow('key "token"');
  });
});
