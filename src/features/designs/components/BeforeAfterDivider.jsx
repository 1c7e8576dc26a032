import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { createThemedStyles, Photo, useTheme } from '../../../design-system';
import { PictureTag } from './PictureTag';

// Positions are the fraction of the width that shows the photo.
const RESTING_POSITION = 0.24;
const ACCESSIBILITY_STEP = 0.2;
const REVEAL = { duration: 1100, easing: Easing.inOut(Easing.cubic) };
const DIRECTIONS_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 };
const HANDLE_SIZE = 36;
const DRAG_THRESHOLD = 4;

/**
 * `photo` on the left of a divider and `children`, the mockup, on its right. The divider sweeps
 * across when it mounts. A drag moves it, and so does a tap.
 */
export function BeforeAfterDivider({ photo, width, height, children }) {
  const styles = useStyles();
  const { colors, motion } = useTheme();
  const getMediaUrl = useMediaUrl();
  const position = useSharedValue(1);
  // For screen readers. It follows `position` at the end of each gesture.
  const [settledPosition, setSettledPosition] = useState(RESTING_POSITION);

  useEffect(() => position.set(withTiming(RESTING_POSITION, REVEAL)), [position]);

  function moveTo(target) {
    const nextPosition = clamp(target, 0, 1);
    position.set(withTiming(nextPosition, { duration: motion.fastMs }));
    setSettledPosition(nextPosition);
  }

  function handleAccessibilityAction({ nativeEvent }) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    moveTo(settledPosition + direction * ACCESSIBILITY_STEP);
  }

  function handleKeyDown({ nativeEvent }) {
    const direction = DIRECTIONS_BY_KEY[nativeEvent.key];
    if (direction) moveTo(settledPosition + direction * ACCESSIBILITY_STEP);
  }

  const pan = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onChange((event) => position.set(clamp(event.x / width, 0, 1)))
    .onEnd(() => scheduleOnRN(setSettledPosition, position.get()));
  const tap = Gesture.Tap().onEnd((event) => scheduleOnRN(moveTo, event.x / width));

  // Opposite translations clip the photo without a layout pass per frame.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() - 1) * width }],
  }));
  const photoStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - position.get()) * width }],
  }));
  const handleStyle = useAnimatedStyle(() => {
    const x = clamp(position.get() * width - HANDLE_SIZE / 2, 0, width - HANDLE_SIZE);
    return { transform: [{ translateX: x }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View collapsable={false} style={[styles.frame, { width, height }]}>
        {children}
        <PictureTag label="After" style={styles.afterTag} />
        <Animated.View style={[StyleSheet.absoluteFill, styles.frame, clipStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, photoStyle]}>
            <Photo uri={getMediaUrl(photo.url)} radius={0} style={StyleSheet.absoluteFill} />
            <PictureTag label="Before" style={styles.beforeTag} />
          </Animated.View>
          <View style={styles.line} />
        </Animated.View>
        <Animated.View
          accessible
          role="slider"
          aria-label="Before and after divider"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(settledPosition * 100)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={handleAccessibilityAction}
          tabIndex={0}
          onKeyDown={handleKeyDown}
          style={[styles.handle, handleStyle]}
        >
          <ChevronsLeftRight size={20} color={colors.nightStart} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  frame: { overflow: 'hidden' },
  line: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: 2,
    backgroundColor: colors.onNight,
  },
  handle: {
    position: 'absolute',
    // Below the rooflines, which are what the client looks at.
    top: '62%',
    left: 0,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onNight,
    boxShadow: shadows.raised,
  },
  beforeTag: { left: spacing.sm },
  afterTag: { right: spacing.sm },
}));
