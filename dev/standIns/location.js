import { LocationError } from '../../src/adapters/LocationError';

function getCurrentPosition() {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy }),
      (cause) => {
        const code = cause.code === cause.PERMISSION_DENIED ? 'denied' : 'unavailable';
        reject(new LocationError(code, { cause }));
      },
      { enableHighAccuracy: true, timeout: 15000 },
    );
  });
}

async function openSettings() {
  console.info("A page cannot open the browser's settings. Allow location from the address bar.");
}

export const location = { getCurrentPosition, openSettings };
