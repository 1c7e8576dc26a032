import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { createTiming, interpolateProgress } from '../animation';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { motion } from '../tokens/metrics';

const ANIMATED_ROW_COUNT = 8;
const ENTRY_DISTANCE = 12;

/** Fades in on mount, delayed by `index`. Rows after the first eight appear at once. */
export function StaggeredEntry({ index, children, style }) {
  const isMotionReduced = useReducedMotion();
  // FlashList recycles rows with a new index, which must not restart the animation.
  const [mountIndex] = useState(index);
  const isAnimated = !isMotionReduced && mountIndex < ANIMATED_ROW_COUNT;
  const [progress] = useState(() => new Animated.Value(isAnimated ? 0 : 1));

  useEffect(() => {
    if (!isAnimated) return;
    const delay = mountIndex * motion.staggerMs;
    createTiming(progress, { toValue: 1, delay, duration: motion.standardMs }).start();
  }, [isAnimated, mountIndex, progress]);

  const entryStyle = {
    opacity: progress,
    transform: [{ translateY: interpolateProgress(progress, ENTRY_DISTANCE, 0) }],
  };

  return <Animated.View style={[style, entryStyle]}>{children}</Animated.View>;
}
