import { NativeModules, Platform } from 'react-native';
import { PositionError } from 'react-native-geolocation-service';
import { PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';
import { location } from './location';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
// Runs the library's JavaScript on a mock of its native module.
jest.mock('react-native-geolocation-service', () => {
  require('react-native').NativeModules.RNFusedLocation = {
    getCurrentPosition: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('react-native-geolocation-service');
});

const { getCurrentPosition } = NativeModules.RNFusedLocation;

function mockPermissionStatus(status) {
  requestMultiple.mockResolvedValue({ [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]: status });
}

beforeEach(() => {
  Platform.OS = 'ios';
  mockPermissionStatus(RESULTS.GRANTED);
  getCurrentPosition.mockImplementation((_options, onSuccess) =>
    onSuccess({ coords: { latitude: 41.88, longitude: -87.63, accuracy: 12 } }),
  );
});

describe('getCurrentPosition', () => {
  it('returns the coordinates and their accuracy', async () => {
    expect(await location.getCurrentPosition()).toEqual({
      lat: 41.88,
      lng: -87.63,
      accuracyMeters: 12,
    });
  });

  it('accepts coarse location alone on Android', async () => {
    Platform.OS = 'android';
    requestMultiple.mockResolvedValue({
      [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: RESULTS.DENIED,
      [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: RESULTS.GRANTED,
    });

    expect(await location.getCurrentPosition()).toMatchObject({ lat: 41.88 });
  });

  it.each([
    [RESULTS.DENIED, 'denied'],
    [RESULTS.BLOCKED, 'blocked'],
    [RESULTS.UNAVAILABLE, 'unavailable'],
  ])('rejects permission status %s with code %s', async (status, expectedCode) => {
    mockPermissionStatus(status);

    await expect(location.getCurrentPosition()).rejects.toMatchObject({ code: expectedCode });
  });

  it('rejects with code denied when access is revoked during the request', async () => {
    getCurrentPosition.mockImplementation((_options, _onSuccess, onError) =>
      onError({ code: PositionError.PERMISSION_DENIED, message: 'Location permission denied' }),
    );

    await expect(location.getCurrentPosition()).rejects.toMatchObject({ code: 'denied' });
  });

  it('rejects a timeout with code unavailable', async () => {
    getCurrentPosition.mockImplementation((_options, _onSuccess, onError) =>
      onError({ code: PositionError.TIMEOUT, message: 'Location request timed out.' }),
    );

    await expect(location.getCurrentPosition()).rejects.toMatchObject({ code: 'unavailable' });
  });
});
