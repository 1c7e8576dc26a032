import { useHaptics } from '../../../design-system';
import { calculateDistance } from '../../../lib/geometry';
import { clampToPhoto } from '../projection';
import { findNearestPoint, findNearestShape, isComplete } from '../shapes';

// In canvas points, so that both stay the same size under the finger at any zoom.
const SELECT_RADIUS = 18;
const FINISH_RADIUS = 10;

/** Returns `handleTap(point, scale)`, which turns a tap in photo pixels into a trace action. */
export function useTapHandler({ trace, photoSize, newShape, isSelectable, snapSegment }) {
  const haptics = useHaptics();
  const { shapes, selectedShape, mode } = trace;

  async function extendShape(point, scale) {
    const { id, kind, points } = selectedShape;
    const lastPoint = points[points.length - 1];
    const finishPoints = kind === 'area' ? [points[0], lastPoint] : [lastPoint];
    const isNearPoint = (other) => calculateDistance(other, point) <= FINISH_RADIUS / scale;
    if (lastPoint && finishPoints.some(isNearPoint)) {
      if (isComplete(selectedShape)) trace.finishShape();
      return;
    }

    trace.addPoint(point);
    const snappedSegment = lastPoint && (await snapSegment?.([lastPoint, point], selectedShape));
    if (snappedSegment) trace.applySnap({ shapeId: id, end: point, snappedSegment });
  }

  return function handleTap(tappedPoint, scale) {
    haptics.trigger('selection');
    const radius = SELECT_RADIUS / scale;
    const point = clampToPhoto(tappedPoint, photoSize);
    const isOnPhoto = calculateDistance(point, tappedPoint) <= radius;
    const tappedShape = findNearestShape(shapes, tappedPoint, radius);
    const tappedHandle = selectedShape && findNearestPoint([selectedShape], tappedPoint, radius);

    if (mode === 'draw') {
      if (isOnPhoto) extendShape(point, scale);
    } else if (mode === 'erase') {
      if (tappedShape) trace.removeShape(tappedShape.id);
    } else if (mode === 'move') {
      const pointIndex = trace.pickedPointIndex;
      if (isOnPhoto) trace.movePoint({ shapeId: selectedShape.id, pointIndex, point });
    } else if (tappedHandle) {
      trace.pickPoint(tappedHandle.pointIndex);
    } else if (tappedShape && isSelectable) {
      trace.selectShape(tappedShape.id);
    } else if (newShape && isOnPhoto) {
      trace.startShape({ ...newShape, points: [point] });
    } else {
      trace.finishShape();
    }
  };
}
