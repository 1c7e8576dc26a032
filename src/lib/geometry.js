/** Plane geometry. A point is `[x, y]`. Functions marked as worklets also run on the UI thread. */

export function calculateDistance([startX, startY], [endX, endY]) {
  'worklet';
  // Not Math.hypot, whose last digit differs between engines and from the server's.
  return Math.sqrt((endX - startX) * (endX - startX) + (endY - startY) * (endY - startY));
}

function interpolatePoint([startX, startY], [endX, endY], ratio) {
  'worklet';
  return [startX + (endX - startX) * ratio, startY + (endY - startY) * ratio];
}

/** Returns consecutive pairs of `points`, and the pair from last to first if `isClosed`. */
export function getSegments(points, isClosed = false) {
  'worklet';
  const segments = points.slice(1).map((end, index) => [points[index], end]);
  if (isClosed && points.length > 2) segments.push([points[points.length - 1], points[0]]);
  return segments;
}

export function calculatePathLength(points, isClosed = false) {
  'worklet';
  return getSegments(points, isClosed).reduce(
    (length, [start, end]) => length + calculateDistance(start, end),
    0,
  );
}

/** Returns the point halfway along the path through `points`. */
export function findPathMidpoint(points) {
  'worklet';
  let remainingLength = calculatePathLength(points) / 2;
  for (const [start, end] of getSegments(points)) {
    const length = calculateDistance(start, end);
    if (length > remainingLength) return interpolatePoint(start, end, remainingLength / length);
    remainingLength -= length;
  }
  return points[0];
}

export function calculateDistanceToSegment(point, [start, end]) {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return calculateDistance(point, start);

  const ratio = ((point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY) / squaredLength;
  return calculateDistance(point, interpolatePoint(start, end, Math.min(1, Math.max(0, ratio))));
}

/** Positive when `origin`, `first`, `second` turn clockwise on screen, where y points down. */
function calculateCrossProduct(origin, first, second) {
  return (
    (first[0] - origin[0]) * (second[1] - origin[1]) -
    (first[1] - origin[1]) * (second[0] - origin[0])
  );
}

/** Orders four corners as top left, top right, bottom right, bottom left. */
export function sortCorners(corners) {
  const byX = [...corners].sort((first, second) => first[0] - second[0]);
  const [topLeft, bottomLeft] = byX.slice(0, 2).sort((first, second) => first[1] - second[1]);
  const [topRight, bottomRight] = byX.slice(2).sort((first, second) => first[1] - second[1]);
  return [topLeft, topRight, bottomRight, bottomLeft];
}

/** True if `corners`, in clockwise order, enclose a convex area. */
export function isConvex(corners) {
  return corners.every(
    (corner, index) =>
      calculateCrossProduct(
        corner,
        corners[(index + 1) % corners.length],
        corners[(index + 2) % corners.length],
      ) > 0,
  );
}

/**
 * Returns the projective map that takes the convex `corners` (see `sortCorners`) to the unit
 * square. It gives null for a point on or beyond the vanishing line of their plane.
 */
export function createUnitSquareProjection([topLeft, topRight, bottomRight, bottomLeft]) {
  function getBarycentricWeights(point) {
    return [
      calculateCrossProduct(point, topRight, bottomLeft),
      calculateCrossProduct(point, bottomLeft, topLeft),
      calculateCrossProduct(point, topLeft, topRight),
    ];
  }

  // A projective map multiplies each barycentric weight by a constant. The constants follow from
  // the fourth corner, whose weights in the unit square are (-1, 1, 1).
  const cornerWeights = getBarycentricWeights(bottomRight);
  return (point) => {
    const [origin, right, down] = getBarycentricWeights(point).map(
      (weight, index) => weight / cornerWeights[index],
    );
    const divisor = right + down - origin;
    return divisor > 0 ? [right / divisor, down / divisor] : null;
  };
}
