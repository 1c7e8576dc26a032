import { Image, PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

export function PhotoLayer({ photo, transform, onLoad, onError }) {
  // The phone decodes an image at its layout size, so a smaller layout would blur when zoomed.
  const pixelRatio = PixelRatio.get();
  const width = photo.width / pixelRatio;
  const height = photo.height / pixelRatio;

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    const layoutScale = scale * pixelRatio;
    // A view scales around its center, which moves its top left corner.
    return {
      transform: [
        { translateX: x + (width * (layoutScale - 1)) / 2 },
        { translateY: y + (height * (layoutScale - 1)) / 2 },
        { scale: layoutScale },
      ],
    };
  });

  return (
    <Animated.View style={[styles.layer, { width, height }, animatedStyle]}>
      <Image
        source={{ uri: photo.uri }}
        onLoad={onLoad}
        onError={onError}
        style={{ width, height }}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
