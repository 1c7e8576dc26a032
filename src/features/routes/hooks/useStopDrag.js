import { useSharedValue } from 'react-native-reanimated';
import { useEdgeScroll } from '../../../design-system';

/**
 * The state that a list's sortable rows share. `motion` is a shared value that holds
 * `{ fromIndex, translationY }` while a row is dragged, and otherwise null. `scrollDistance` is a
 * shared value of how far the list has scrolled during that drag.
 */
export function useStopDrag() {
  const motion = useSharedValue(null);
  const scrollDistance = useSharedValue(0);
  const edgeScroll = useEdgeScroll((distance) => scrollDistance.set(distance));
  return { motion, scrollDistance, edgeScroll };
}
