/** A `transform` is `{ scale, x, y }`, and maps photo pixels to points on the canvas. */
import { replacePoint } from './shapes';

export function projectToCanvas([x, y], transform) {
  'worklet';
  return [x * transform.scale + transform.x, y * transform.scale + transform.y];
}

export function projectToPhoto([x, y], transform) {
  'worklet';
  return [(x - transform.x) / transform.scale, (y - transform.y) / transform.scale];
}

/** Returns the points of `shape` on the canvas, with the dragged point at its live position. */
export function projectShape(shape, transform, drag) {
  'worklet';
  const isDragged = drag !== null && drag.shapeId === shape.id;
  const points = isDragged ? replacePoint(shape.points, drag.pointIndex, drag.point) : shape.points;
  return points.map((point) => projectToCanvas(point, transform));
}

/** Limits `point` to the photo, and rounds it to a tenth of a pixel. */
export function clampToPhoto([x, y], { width, height }) {
  'worklet';
  return [
    Math.round(Math.min(width, Math.max(0, x)) * 10) / 10,
    Math.round(Math.min(height, Math.max(0, y)) * 10) / 10,
  ];
}
