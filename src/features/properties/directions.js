import { Platform } from 'react-native';
import { openExternalUrl } from '../../navigation/externalLinks';
import { hasCoordinates } from './coordinates';

const FAILURE_MESSAGE = "Couldn't open a maps app.";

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
  return openExternalUrl(createDirectionsUrl(property, Platform.OS), FAILURE_MESSAGE);
}

/** Shows the address in the maps app, where the user can copy its coordinates. */
export function openAddressSearch({ address }) {
  const query = encodeURIComponent(address);
  const url =
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?q=${query}`
      : `https://www.google.com/maps/search/?api=1&query=${query}`;
  return openExternalUrl(url, FAILURE_MESSAGE);
}
