// About 300 m from north to south: a house and its neighbours.
const STREET_SPAN_DEGREES = 0.003;
// About 10 m, which allows for a caller that rounds the pressed coordinate.
const SAME_POINT_DEGREES = 0.0001;
const PIN_MARGIN_FACTOR = 1.5;
const UNITED_STATES_REGION = {
  latitude: 39.5,
  longitude: -98.35,
  latitudeDelta: 30,
  longitudeDelta: 55,
};

function calculateAxis(values) {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return {
    midpoint: (minimum + maximum) / 2,
    span: Math.max((maximum - minimum) * PIN_MARGIN_FACTOR, STREET_SPAN_DEGREES),
  };
}

/** Returns the region that a map shows: around `center` if given, or else around all `pins`. */
export function calculateMapRegion({ center, pins }) {
  const points = center ? [center] : pins;
  if (points.length === 0) {
    return UNITED_STATES_REGION;
  }
  const latitudeAxis = calculateAxis(points.map(({ lat }) => lat));
  const longitudeAxis = calculateAxis(points.map(({ lng }) => lng));
  return {
    latitude: latitudeAxis.midpoint,
    longitude: longitudeAxis.midpoint,
    latitudeDelta: latitudeAxis.span,
    longitudeDelta: longitudeAxis.span,
  };
}

export function isCenteredOn({ latitude, longitude }, { lat, lng }) {
  return Math.max(Math.abs(latitude - lat), Math.abs(longitude - lng)) < SAME_POINT_DEGREES;
}
