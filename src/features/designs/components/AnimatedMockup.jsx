import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { Photo } from '../../../design-system';
import { KeyframeStack } from './KeyframeStack';

function KeyframeLoop({ frames, timing: { sequence, stepMs } }) {
  const position = useSharedValue(0);
  const [loadedKeys, setLoadedKeys] = useState([]);
  const isLoaded = frames.every(({ key }) => loadedKeys.includes(key));
  const stepCount = sequence.length;

  useEffect(() => {
    if (!isLoaded) return undefined;
    const config = { duration: stepCount * stepMs, easing: Easing.linear };
    position.set(0);
    position.set(withRepeat(withTiming(stepCount, config), -1));
    return () => cancelAnimation(position);
  }, [isLoaded, position, stepCount, stepMs]);

  return (
    <View style={[StyleSheet.absoluteFill, !isLoaded && styles.hidden]}>
      <KeyframeStack
        frames={frames}
        sequence={sequence}
        position={position}
        onFrameLoad={(key) => setLoadedKeys((keys) => [...keys, key])}
      />
    </View>
  );
}

/**
 * A mockup that loops its keyframes on the UI thread. It shows the still until they have loaded,
 * with no animation, while `isPaused`, and under reduced motion. `mockup`, `frames`, `timing` and
 * `animation` are the fields of a design. It covers the box that `style` gives it.
 */
export function AnimatedMockup({ mockup, frames, timing, animation, isPaused, label, style }) {
  const getMediaUrl = useMediaUrl();
  const isMotionReduced = useReducedMotion();
  const isAnimated = animation !== 'none' && frames.length > 0 && !isPaused && !isMotionReduced;

  return (
    <View
      accessible
      role="img"
      aria-label={label ?? 'The house with its lights on'}
      style={[styles.frame, style]}
    >
      <Photo uri={getMediaUrl(mockup.url)} radius={0} style={StyleSheet.absoluteFill} />
      {isAnimated && <KeyframeLoop key={mockup.key} frames={frames} timing={timing} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' }, hidden: { opacity: 0 } });
