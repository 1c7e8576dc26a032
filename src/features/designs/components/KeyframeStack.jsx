import { Image, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { calculateFrameOpacity } from '../crossfade';

function Keyframe({ uri, index, sequence, position, onLoad, onError }) {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: calculateFrameOpacity(index, sequence, position.get()),
  }));

  return (
    <Animated.View testID="keyframe" style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Image
        source={{ uri }}
        fadeDuration={0}
        onLoad={onLoad}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

/** Fills its parent with `frames`, crossfaded by the shared value `position` (see crossfade.js). */
export function KeyframeStack({ frames, sequence, position, onFrameLoad, onFrameError }) {
  const getMediaUrl = useMediaUrl();

  return frames.map((frame, index) => (
    <Keyframe
      key={frame.key}
      uri={getMediaUrl(frame.url)}
      index={index}
      sequence={sequence}
      position={position}
      onLoad={() => onFrameLoad?.(frame.key)}
      onError={onFrameError}
    />
  ));
}
