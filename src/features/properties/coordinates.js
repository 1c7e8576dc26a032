// A whole degree spans about 70 miles, so a number without decimals is not a house's coordinate.
const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;
const DECIMAL_PAIR = String.raw`${DECIMAL}\s*,\s*${DECIMAL}`;
const DEGREES = String.raw`(\d{1,3}(?:\.\d+)?)(?![\d.])`;
// Minutes or seconds. Map sites round 59.99 up to 60.0.
const SIXTIETHS = String.raw`([0-5]?\d(?:\.\d+)?|60(?:\.0+)?)`;
const ANGLE = String.raw`${DEGREES}\s*°?\s*(?:${SIXTIETHS}\s*['′’]\s*)?(?:${SIXTIETHS}\s*["″”]\s*)?`;

// In order of precedence. A link can hold both a marker and the center of the view.
const DECIMAL_PATTERNS = [
  String.raw`^\(?${DECIMAL}[\s,;]+${DECIMAL}\)?$`,
  String.raw`!3d${DECIMAL}!4d${DECIMAL}`,
  String.raw`[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${DECIMAL_PAIR}`,
  String.raw`/(?:place|search)/${DECIMAL_PAIR}`,
  String.raw`(?:[?&](?:ll|center)=|/@|^geo:)${DECIMAL_PAIR}`,
].map((source) => new RegExp(source, 'i'));

const HEMISPHERE_PATTERN = new RegExp(String.raw`^${ANGLE}([NS])[\s,;]*${ANGLE}([EW])$`, 'i');

function toSignedDegrees([degrees, minutes = 0, seconds = 0, hemisphere]) {
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[SW]/i.test(hemisphere) ? -magnitude : magnitude;
}

function matchCoordinates(text) {
  const decimalMatch = DECIMAL_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (decimalMatch) return { lat: Number(decimalMatch[1]), lng: Number(decimalMatch[2]) };

  const match = HEMISPHERE_PATTERN.exec(text);
  return match && { lat: toSignedDegrees(match.slice(1, 5)), lng: toSignedDegrees(match.slice(5)) };
}

/**
 * Reads `{ lat, lng }` from decimal degrees, degrees with minutes and seconds, or a Google Maps,
 * Apple Maps or `geo:` link. Returns null when `text` holds no coordinates within range.
 */
export function parseCoordinates(text) {
  const normalizedText = text
    .replace(/%2C/gi, ',')
    .replace(/%20|\+/g, ' ')
    .replace(/−/g, '-')
    .trim();
  const coordinates = matchCoordinates(normalizedText);
  const isInRange =
    coordinates && Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lng) <= 180;
  return isInRange ? coordinates : null;
}

/** Six decimals are precise to about 10 cm. */
export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

export function hasCoordinates(property) {
  return property.lat !== null;
}
