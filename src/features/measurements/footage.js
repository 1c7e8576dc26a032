/** Converts traced pixels to feet. The server does the same; both pass footage_cases.json. */
import {
  calculateDistance,
  calculatePathLength,
  createUnitSquareProjection,
  getSegments,
  isConvex,
  sortCorners,
} from '../../lib/geometry';

export const MAX_FEET = 10_000;
const MIN_REFERENCE_LENGTH_PX = 1;

/** Rounds half up to a tenth of a foot. */
function roundFeet(feet) {
  return Math.floor(feet * 10 + 0.5) / 10;
}

/** A reference is an edge of two points, or a rectangle of four that corrects perspective. */
function isRectangle(reference) {
  return reference.points.length === 4;
}

export function isUsableReference(reference) {
  const corners = isRectangle(reference) ? sortCorners(reference.points) : reference.points;
  const hasLongSides = getSegments(corners, true).every(
    ([start, end]) => calculateDistance(start, end) >= MIN_REFERENCE_LENGTH_PX,
  );
  return hasLongSides && (!isRectangle(reference) || isConvex(corners));
}

/** Returns the length in feet on the reference's wall; Infinity past its vanishing line. */
function measurePath(points, reference) {
  if (!isRectangle(reference)) {
    return calculatePathLength(points) * (reference.feet / calculatePathLength(reference.points));
  }
  const unitPoints = points.map(createUnitSquareProjection(sortCorners(reference.points)));
  if (unitPoints.includes(null)) return Infinity;
  return calculatePathLength(
    unitPoints.map(([x, y]) => [x * reference.feet, y * reference.heightFeet]),
  );
}

/** Returns null without a usable `reference`, or if the line is too far from it to measure. */
export function calculateLineFeet(line, reference) {
  if (!reference || !isUsableReference(reference)) return null;
  const feet = line.overrideFeet ?? measurePath(line.points, reference);
  return feet <= MAX_FEET ? roundFeet(feet) : null;
}

/** Adds the rounded lines, so that the total matches the figures on screen. */
export function calculateTotalFeet(lineFeet) {
  if (lineFeet.includes(null)) return null;
  return roundFeet(lineFeet.reduce((total, feet) => total + feet, 0));
}
