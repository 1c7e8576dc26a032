import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { KeyframeStack } from '../../designs/components/KeyframeStack';
import { calculatePhotoOpacity } from '../timeline';
import { CompanyPlate } from './CompanyPlate';
import { SceneImage } from './SceneImage';

function KeyframeLayers({ frames, timing: { sequence, stepMs }, timeMs, imageStatus }) {
  const position = useDerivedValue(() => timeMs.get() / stepMs);
  return (
    <KeyframeStack
      frames={frames}
      sequence={sequence}
      position={position}
      onFrameLoad={imageStatus.markLoaded}
      onFrameError={imageStatus.markFailed}
    />
  );
}

/** The video's picture at the shared value `timeMs`. It has no clock of its own. */
export function VideoScene({ design: { photo, mockup, frames, timing }, timeMs, imageStatus }) {
  const photoStyle = useAnimatedStyle(() => ({ opacity: calculatePhotoOpacity(timeMs.get()) }));

  return (
    <View accessible role="img" aria-label="Video preview" style={styles.scene}>
      <SceneImage media={mockup} imageStatus={imageStatus} />
      {timing && (
        <KeyframeLayers frames={frames} timing={timing} timeMs={timeMs} imageStatus={imageStatus} />
      )}
      <Animated.View style={[StyleSheet.absoluteFill, photoStyle]}>
        <SceneImage media={photo} imageStatus={imageStatus} />
      </Animated.View>
      <CompanyPlate />
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1, overflow: 'hidden' } });
