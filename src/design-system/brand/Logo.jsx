import { useId } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { useTheme } from '../theme/ThemeContext';

const BULB_CENTERS = [
  [15, 44],
  [23.5, 36],
  [32, 28],
  [40.5, 36],
  [49, 44],
];

/** A gable with bulbs along it. With `tile={false}` it needs a dark background. */
export function Logo({ size = 56, tile = true, style }) {
  const { colors } = useTheme();
  const skyId = useId();
  const glowId = useId();
  return (
    <View
      accessible
      role="img"
      aria-label="Eavelight"
      style={[{ width: size, height: size }, style]}
    >
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Defs>
          <LinearGradient id={skyId} x1="0.3" y1="0" x2="0.7" y2="1">
            <Stop offset="0" stopColor={colors.nightStart} />
            <Stop offset="1" stopColor={colors.nightEnd} />
          </LinearGradient>
          <RadialGradient id={glowId}>
            <Stop offset="0" stopColor={colors.bulb} stopOpacity={0.8} />
            <Stop offset="1" stopColor={colors.bulb} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {tile && <Rect width="64" height="64" rx="16" fill={`url(#${skyId})`} />}
        <Path
          d="M11 36 32 16l21 20"
          fill="none"
          stroke={colors.onNight}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {BULB_CENTERS.map(([x, y]) => (
          <G key={x}>
            <Circle cx={x} cy={y} r={7.5} fill={`url(#${glowId})`} />
            <Circle cx={x} cy={y} r={2.9} fill={colors.bulb} />
            <Circle cx={x} cy={y} r={1.4} fill={colors.bulbCore} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
