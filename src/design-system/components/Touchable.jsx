import { createContext, useContext, useMemo, useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { createTiming, interpolateProgress } from '../animation';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { motion } from '../tokens/metrics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.45;

/** True during a swipe. A browser ends a mouse drag with a click, which is not a press. */
export const SwipeContext = createContext(false);

/** Base of every pressable control: scales and fades while pressed, and dims when disabled. */
export function Touchable({
  role = 'button',
  pressScale = motion.pressScale,
  disabled = false,
  disabledOpacity = DISABLED_OPACITY,
  style,
  onPress,
  ...props
}) {
  const isSwiping = useContext(SwipeContext);
  const isMotionReduced = useReducedMotion();
  const [pressProgress] = useState(() => new Animated.Value(0));
  // Opacity stays animated when disabled, since the native driver keeps a property that it has set.
  const animatedStyle = useMemo(
    () => ({
      opacity: disabled
        ? interpolateProgress(pressProgress, disabledOpacity, disabledOpacity)
        : interpolateProgress(pressProgress, 1, PRESSED_OPACITY),
      transform: [{ scale: interpolateProgress(pressProgress, 1, pressScale) }],
    }),
    [disabled, disabledOpacity, pressProgress, pressScale],
  );

  function animatePress(toValue) {
    createTiming(pressProgress, { toValue, duration: isMotionReduced ? 0 : motion.fastMs }).start();
  }

  // In a browser, Pressable answers the space bar only for buttons, not for switches or radios.
  function handleKeyDown(event) {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress?.(event);
  }

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPress={isSwiping ? undefined : onPress}
      onKeyDown={handleKeyDown}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
