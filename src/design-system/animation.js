import { Animated, Easing, Platform } from 'react-native';

/** Returns a timing animation, which runs on the UI thread on a phone. Opacity and transforms only. */
export function createTiming(value, config) {
  return Animated.timing(value, {
    easing: Easing.inOut(Easing.quad),
    isInteraction: false,
    useNativeDriver: Platform.OS !== 'web',
    ...config,
  });
}

/** Maps a `progress` value from the range 0 to 1 onto the range `start` to `end`. */
export function interpolateProgress(progress, start, end) {
  return progress.interpolate({ inputRange: [0, 1], outputRange: [start, end] });
}
