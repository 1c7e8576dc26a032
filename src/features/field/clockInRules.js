import { formatDistance } from '../../lib/numbers';
import { hasCoordinates } from '../properties/coordinates';

// The server applies the same limit and formula, and its result is the one that counts.
const MAX_DISTANCE_METERS = 300;
const EARTH_RADIUS_METERS = 6_371_000;

function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

function calculateDistanceMeters(origin, destination) {
  const haversine =
    Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(destination.lat)) *
      Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(haversine, 1))));
}

/**
 * Returns why a clock-in needs a reason, as `{ title, message, suggestions }`, or null if it needs
 * none. Pass `position`, or the `locationError` that prevented it.
 */
export function findClockInProblem({ property, position, locationError }) {
  if (locationError) {
    return {
      title: 'Clock in without location',
      message: locationError.message,
      suggestions: ['No GPS signal', 'Location is turned off'],
    };
  }
  if (!property || !hasCoordinates(property)) {
    return {
      title: 'This house has no map pin',
      message: "If you're at the house, the office can use this spot as its pin.",
      suggestions: ["I'm at the house", 'Loading the truck'],
    };
  }
  const distanceMeters = calculateDistanceMeters(position, property);
  if (distanceMeters <= MAX_DISTANCE_METERS) return null;
  return {
    title: `You're ${formatDistance(distanceMeters)} from the job`,
    message: 'You can still clock in. The office will see your reason.',
    suggestions: ['Parked farther away', 'Picking up materials', 'The map pin is wrong'],
  };
}
