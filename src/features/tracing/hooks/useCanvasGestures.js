import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampToPhoto, projectToPhoto } from '../projection';
import { findNearestPoint } from '../shapes';

const GRAB_RADIUS = 22;
const MIN_DRAG_DISTANCE = 6;
const MAX_TAP_DURATION_MS = 1000;

/**
 * A one-finger drag that starts on a point moves it, and any other drag pans. `drag` holds
 * `{ shapeId, pointIndex, point }` meanwhile, and React hears of the move only on release.
 */
export function useCanvasGestures({ photoSize, viewport, shapes, selectedId, onTap, onMovePoint }) {
  const { transform, panBy, zoomAround } = viewport;
  const drag = useSharedValue(null);
  const touchStart = useSharedValue([0, 0]);
  const grabOffset = useSharedValue([0, 0]);

  // Cleared once the move has rendered. Clearing on release would flash the old position.
  useEffect(() => drag.set(null), [drag, shapes]);

  const tap = Gesture.Tap()
    .withTestId('canvas-tap')
    .maxDuration(MAX_TAP_DURATION_MS)
    .onEnd((event, isSuccessful) => {
      if (!isSuccessful) return;
      const point = projectToPhoto([event.x, event.y], transform.get());
      scheduleOnRN(onTap, point, transform.get().scale);
    });

  const pan = Gesture.Pan()
    .minDistance(MIN_DRAG_DISTANCE)
    .averageTouches(true)
    .onBegin((event) => touchStart.set([event.x, event.y]))
    .onStart((event) => {
      if (event.numberOfPointers > 1) return;
      const target = projectToPhoto(touchStart.get(), transform.get());
      const radius = GRAB_RADIUS / transform.get().scale;
      // Where shapes meet, the selected shape's point takes precedence.
      const selectedShapes = shapes.filter((shape) => shape.id === selectedId);
      const grabbed =
        findNearestPoint(selectedShapes, target, radius) ??
        findNearestPoint(shapes, target, radius);
      if (!grabbed) return;
      grabOffset.set([grabbed.point[0] - target[0], grabbed.point[1] - target[1]]);
      drag.set(grabbed);
    })
    .onChange((event) => {
      if (event.numberOfPointers > 1) drag.set(null);
      if (drag.get() === null) {
        panBy(event.changeX, event.changeY);
        return;
      }
      const [x, y] = projectToPhoto([event.x, event.y], transform.get());
      const [offsetX, offsetY] = grabOffset.get();
      drag.set({ ...drag.get(), point: clampToPhoto([x + offsetX, y + offsetY], photoSize) });
    })
    .onEnd((_event, isSuccessful) => {
      if (isSuccessful && drag.get() !== null) scheduleOnRN(onMovePoint, drag.get());
      else drag.set(null);
    });

  const pinch = Gesture.Pinch().onChange((event) => {
    // The focal point jumps to the remaining finger when the other one lifts.
    if (event.numberOfPointers > 1) zoomAround(event.scaleChange, event.focalX, event.focalY);
  });

  return { gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap), drag };
}
