export const SIGNATURE_PAD_HEIGHT = 168;

/** A signature is a list of strokes, and a stroke is a list of `[x, y]` points. */

// The server refuses a signature with more points.
export const MAX_POINT_COUNT = 5000;
const MIN_POINT_DISTANCE = 1.5;

function isAtPointLimit(strokes) {
  return strokes.reduce((count, stroke) => count + stroke.length, 0) >= MAX_POINT_COUNT;
}

export function startStroke(strokes, point) {
  return isAtPointLimit(strokes) ? strokes : [...strokes, [point]];
}

/** Adds `point` to the last stroke, unless it is within MIN_POINT_DISTANCE of that stroke's end. */
export function extendStroke(strokes, point) {
  if (strokes.length === 0) return startStroke(strokes, point);
  const stroke = strokes[strokes.length - 1];
  const [lastX, lastY] = stroke[stroke.length - 1];
  const distance = Math.hypot(point[0] - lastX, point[1] - lastY);
  if (distance < MIN_POINT_DISTANCE || isAtPointLimit(strokes)) return strokes;
  return [...strokes.slice(0, -1), [...stroke, point]];
}

/** Returns SVG path data. The first point is repeated so that a single point draws a dot. */
export function createPathData(strokes) {
  return strokes.map((stroke) => `M${stroke[0]}L${stroke.join(' ')}`).join('');
}
