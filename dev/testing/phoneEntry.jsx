import notifee from '@notifee/react-native';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getGenericPassword } from 'react-native-keychain';
import { createInMemoryAccounts, HttpError, TEST_USERS } from '../inMemoryAccounts';
import { flushUpdates } from './renderApp';

const mockServer = createInMemoryAccounts({ users: Object.values(TEST_USERS) });

// The network and the native libraries are replaced. index.js and every adapter are real.
jest.mock('../../src/adapters/createServerAdapter', () => ({
  createServerAdapter: () => mockServer.adapter,
}));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-documents/picker', () => ({ types: {} }));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: {}, exists: async () => false, isDir: async () => false },
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: async () => true,
}));
jest.mock('react-native-maps', () => 'MapView');
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-view-recorder', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

function storeSession(user) {
  const { token } = mockServer.createSession(user);
  const password = JSON.stringify({ token, profile: mockServer.getProfile(user) });
  getGenericPassword.mockResolvedValue({ password });
}

/** Declares the tests of index.js. The calling file chooses the platform before any import. */
export function describePhoneEntry() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
  require('../../index');
  const [registeredName, getComponent] = registerComponent.mock.lastCall;
  const PhoneApp = getComponent();

  async function launchApp() {
    render(<PhoneApp />);
    await flushUpdates();
  }

  beforeEach(() => {
    BootSplash.hide.mockClear();
    getGenericPassword.mockResolvedValue(false);
    Linking.getInitialURL.mockResolvedValue(null);
    notifee.getInitialNotification.mockResolvedValue(null);
  });

  it('registers the component that MainActivity and SceneDelegate start', () => {
    expect(registeredName).toBe('Eavelight');
  });

  it('opens sign-in on the first launch', async () => {
    await launchApp();

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });

  it('hides the splash screen even if the keychain fails', async () => {
    getGenericPassword.mockRejectedValue(new Error('E_CRYPTO_FAILED'));

    await launchApp();

    expect(BootSplash.hide).toHaveBeenCalled();
  });

  it.each([
    ['admin', 'Dashboard'],
    ['crew', 'Today'],
    ['client', 'Home'],
  ])('opens the stored session of role %s on %s', async (role, expectedTab) => {
    storeSession(TEST_USERS[role]);

    await launchApp();

    expect(screen.getByRole('tab', { name: expectedTab })).toBeSelected();
  });

  it.each(['eavelight://p/expired-token', 'https://app.example.com/p/expired-token'])(
    'opens the link %s that launched the app',
    async (url) => {
      Linking.getInitialURL.mockResolvedValue(url);
      mockServer.addRoutes({
        'GET /portal/link': () => {
          throw new HttpError(401, 'Link expired');
        },
      });

      await launchApp();

      expect(await screen.findByText('This link has expired')).toBeOnTheScreen();
    },
  );
}
