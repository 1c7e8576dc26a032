import { createContext, useContext } from 'react';
import { Pressable } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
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
  style,
  onPress,
  ...props
}) {
  const isSwiping = useContext(SwipeContext);
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: disabled
      ? DISABLED_OPACITY
      : interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressScale]) }],
  }));

  function animatePress(progress) {
    pressProgress.set(withTiming(progress, { duration: motion.fastMs }));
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
