import { useEffect, useState } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../tokens/metrics';

const ANIMATED_ROW_COUNT = 8;
const ENTRY_DISTANCE = 12;

/** Fades in on mount, delayed by `index`. Rows after the first eight appear at once. */
export function StaggeredEntry({ index, children, style }) {
  const isMotionReduced = useReducedMotion();
  // FlashList recycles rows with a new index, which must not restart the animation.
  const [mountIndex] = useState(index);
  const isAnimated = !isMotionReduced && mountIndex < ANIMATED_ROW_COUNT;
  const progress = useSharedValue(isAnimated ? 0 : 1);

  useEffect(() => {
    if (!isAnimated) return;
    progress.set(
      withDelay(mountIndex * motion.staggerMs, withTiming(1, { duration: motion.standardMs })),
    );
  }, [isAnimated, mountIndex, progress]);

  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * ENTRY_DISTANCE }],
  }));

  return <Animated.View style={[style, entryStyle]}>{children}</Animated.View>;
}
