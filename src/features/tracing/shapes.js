/**
 * A shape is `{ id, kind, points, pointLimit?, ...the caller's own fields }`. `kind` is 'line'
 * (open), 'area' (closed) or 'marker' (one point), and `points` are pixels of the stored photo.
 * A shape with a `pointLimit` has exactly that many points once it is complete.
 */
import { calculateDistance, calculateDistanceToSegment, getSegments } from '../../lib/geometry';

const MIN_POINT_COUNTS = { marker: 1, line: 2, area: 3 };

export function isComplete(shape) {
  return shape.points.length >= (shape.pointLimit ?? MIN_POINT_COUNTS[shape.kind]);
}

export function canAddPoint(shape) {
  return shape.points.length < (shape.kind === 'marker' ? 1 : (shape.pointLimit ?? Infinity));
}

export function replacePoint(points, pointIndex, point) {
  'worklet';
  return points.map((current, index) => (index === pointIndex ? point : current));
}

/** Returns `{ shapeId, pointIndex, point }` for the point nearest to `target` within `radius`. */
export function findNearestPoint(shapes, target, radius) {
  'worklet';
  let nearest = null;
  let nearestDistance = radius;
  for (const shape of shapes) {
    for (let pointIndex = 0; pointIndex < shape.points.length; pointIndex += 1) {
      const point = shape.points[pointIndex];
      const distance = calculateDistance(point, target);
      if (distance <= nearestDistance) {
        nearest = { shapeId: shape.id, pointIndex, point };
        nearestDistance = distance;
      }
    }
  }
  return nearest;
}

function calculateDistanceToShape({ kind, points }, target) {
  if (points.length === 1) return calculateDistance(points[0], target);
  const segments = getSegments(points, kind === 'area');
  return Math.min(...segments.map((segment) => calculateDistanceToSegment(target, segment)));
}

/** Returns the shape whose outline is nearest to `target` within `radius`, or undefined. */
export function findNearestShape(shapes, target, radius) {
  return shapes
    .map((shape) => ({ shape, distance: calculateDistanceToShape(shape, target) }))
    .filter(({ distance }) => distance <= radius)
    .sort((first, second) => first.distance - second.distance)[0]?.shape;
}
