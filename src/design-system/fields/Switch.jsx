import { Animated, View } from 'react-native';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useHaptics } from '../hooks/useHaptics';
import { useTransitionValue } from '../hooks/useTransitionValue';
import { createThemedStyles } from '../theme/createThemedStyles';
import { motion } from '../tokens/metrics';

const THUMB_TRAVEL = 20;

/** A labeled row that toggles as a whole. `inset` pads it for use in a MenuGroup. */
export function Switch({
  label,
  description,
  value,
  onValueChange,
  inset = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const haptics = useHaptics();
  const isOn = Boolean(value);
  const translateX = useTransitionValue(isOn ? THUMB_TRAVEL : 0, motion.fastMs);

  function handlePress() {
    haptics.trigger('selection');
    onValueChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      pressScale={1}
      onPress={handlePress}
      style={[styles.row, inset && styles.inset, style]}
      {...props}
    >
      <View style={styles.titles}>
        <Text variant="bodyStrong">{label}</Text>
        {Boolean(description) && (
          <Text variant="footnote" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  inset: { minHeight: sizes.crewTarget, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  titles: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.controlOff },
  trackOn: { backgroundColor: colors.primaryFill },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.onFill },
}));
