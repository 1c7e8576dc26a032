import { View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, useTheme } from '../../../design-system';
import { projectToCanvas } from '../projection';
import { PhotoLayer } from './PhotoLayer';

const DIAMETER = 112;
const RADIUS = DIAMETER / 2;
const MAGNIFICATION = 3;
const DISTANCE_FROM_FINGER = 96;
const CROSSHAIR_PATH = `M${RADIUS},${RADIUS}m-18,0h14m8,0h14m-18,-18v14m0,8v14`;

/** Shows the photo under the dragged point, which the finger hides. */
export function Magnifier({ photo, size, transform, drag }) {
  const styles = useStyles();
  const { colors } = useTheme();

  const lensTransform = useDerivedValue(() => {
    const [x, y] = drag.get()?.point ?? [0, 0];
    const scale = transform.get().scale * MAGNIFICATION;
    return { scale, x: RADIUS - x * scale, y: RADIUS - y * scale };
  });

  const animatedStyle = useAnimatedStyle(() => {
    const [x, y] = projectToCanvas(drag.get()?.point ?? [0, 0], transform.get());
    // Without room above the finger, the lens moves beside it.
    const hasRoomAbove = y - DISTANCE_FROM_FINGER >= RADIUS;
    const sideOffset = x < size.width / 2 ? DISTANCE_FROM_FINGER : -DISTANCE_FROM_FINGER;
    const centerX = clamp(hasRoomAbove ? x : x + sideOffset, RADIUS, size.width - RADIUS);
    const centerY = Math.max(RADIUS, y - DISTANCE_FROM_FINGER);
    return {
      opacity: drag.get() === null ? 0 : 1,
      transform: [{ translateX: centerX - RADIUS }, { translateY: centerY - RADIUS }],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.lens, animatedStyle]}>
      <PhotoLayer photo={photo} transform={lensTransform} />
      <View style={styles.overlay}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Path d={CROSSHAIR_PATH} stroke={colors.background} strokeWidth={3.5} />
          <Path d={CROSSHAIR_PATH} stroke={colors.bulb} strokeWidth={1.5} />
        </Svg>
      </View>
      <View style={[styles.overlay, styles.rim]} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  lens: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.background,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  overlay: { position: 'absolute', inset: 0 },
  rim: { borderRadius: RADIUS, borderWidth: 3, borderColor: colors.onNight },
}));
