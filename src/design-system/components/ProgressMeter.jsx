import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';
import { motion } from '../tokens/metrics';

/** Shows `value` out of `max`. `label` is the accessible name. */
export function ProgressMeter({ value, max = 1, label, tone = 'primary', style }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const percent = max > 0 ? Math.round(Math.min(Math.max(value / max, 0), 1) * 100) : 0;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: motion.slowMs }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: tones[tone].fill }, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
}));
