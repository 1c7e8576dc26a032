import { Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';
import { openSettings, PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';
import { LocationError } from '../LocationError';

const POSITION_OPTIONS = { enableHighAccuracy: true, timeout: 15000, maximumAge: 10000 };

async function requestLocationPermission() {
  // Android 12 and later require both permissions in one request and may grant only the coarse one.
  const permissions =
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
      : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];
  const statuses = Object.values(await requestMultiple(permissions));

  if (statuses.includes(RESULTS.GRANTED)) {
    return;
  }
  if (statuses.includes(RESULTS.DENIED)) {
    throw new LocationError('denied');
  }
  throw new LocationError(statuses.includes(RESULTS.BLOCKED) ? 'blocked' : 'unavailable');
}

async function getCurrentPosition() {
  await requestLocationPermission();
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy }),
      (cause) => {
        const code = cause.code === PositionError.PERMISSION_DENIED ? 'denied' : 'unavailable';
        reject(new LocationError(code, { cause }));
      },
      POSITION_OPTIONS,
    );
  });
}

export const location = { getCurrentPosition, openSettings: () => openSettings('application') };
