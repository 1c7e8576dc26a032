import { Platform } from 'react-native';
import { openExternalUrl } from '../../navigation/externalLinks';
import { hasCoordinates } from './coordinates';

/** Routes to the pin, or else to the address, in the maps app of `platform` (a `Platform.OS`). */
export function createDirectionsUrl(property, platform) {
  const destination = encodeURIComponent(
    hasCoordinates(property) ? `${property.lat},${property.lng}` : property.address,
  );
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}

export function openDirections(property) {
  return openExternalUrl(createDirectionsUrl(property, Platform.OS), "Couldn't open a maps app.");
}
