import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { createTiming } from '../animation';
import { useReducedMotion } from './useReducedMotion';

/** Returns an Animated.Value that starts at `toValue` and animates to each later `toValue`. */
export function useTransitionValue(toValue, durationMs) {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(toValue));
  const targetRef = useRef(toValue);

  useEffect(() => {
    if (targetRef.current === toValue) return;
    targetRef.current = toValue;
    createTiming(value, { toValue, duration: isMotionReduced ? 0 : durationMs }).start();
  }, [durationMs, isMotionReduced, toValue, value]);

  return value;
}
