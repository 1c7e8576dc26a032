import { clamp, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../../design-system';

const MAX_ZOOM = 12;

/**
 * Zoom and pan on the UI thread. At zoom 1 the photo is centered in `area` and fits it, and at any
 * zoom it covers that same rectangle, so it cannot be moved out of sight.
 */
export function useViewport({ width, height }, area) {
  const { motion } = useTheme();
  const fitScale = Math.min(area.width / width, area.height / height);
  const centerX = area.width / 2;
  const centerY = area.height / 2;
  // `x` and `y` are the offset of the photo's center from the area's, in canvas points.
  const camera = useSharedValue({ zoom: 1, x: 0, y: 0 });

  const transform = useDerivedValue(() => {
    const { zoom, x, y } = camera.get();
    const scale = fitScale * zoom;
    return { scale, x: centerX + x - (width * scale) / 2, y: centerY + y - (height * scale) / 2 };
  });

  function constrainCamera(zoom, x, y) {
    'worklet';
    const maxX = ((zoom - 1) * width * fitScale) / 2;
    const maxY = ((zoom - 1) * height * fitScale) / 2;
    return { zoom, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  function getZoomedCamera(factor, focalX, focalY) {
    'worklet';
    const current = camera.get();
    const zoom = clamp(current.zoom * factor, 1, MAX_ZOOM);
    const ratio = zoom / current.zoom;
    return constrainCamera(
      zoom,
      current.x * ratio + (focalX - centerX) * (1 - ratio),
      current.y * ratio + (focalY - centerY) * (1 - ratio),
    );
  }

  function panBy(deltaX, deltaY) {
    'worklet';
    const { zoom, x, y } = camera.get();
    camera.set(constrainCamera(zoom, x + deltaX, y + deltaY));
  }

  function zoomAround(factor, focalX, focalY) {
    'worklet';
    camera.set(getZoomedCamera(factor, focalX, focalY));
  }

  function animateZoom(factor) {
    camera.set(withTiming(getZoomedCamera(factor, centerX, centerY), { duration: motion.fastMs }));
  }

  return { transform, panBy, zoomAround, animateZoom };
}
