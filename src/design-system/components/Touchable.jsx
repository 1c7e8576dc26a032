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

/** Base of every pressable control: scales and fades while pressed, and dims when disabled. */
export function Touchable({
  role = 'button',
  pressScale = motion.pressScale,
  disabled = false,
  style,
  ...props
}) {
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
    if (!event.repeat) props.onPress?.(event);
  }

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onKeyDown={handleKeyDown}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
