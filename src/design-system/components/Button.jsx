import { useRef } from 'react';
import { ActivityIndicator } from 'react-native';
import { useHaptics } from '../hooks/useHaptics';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primaryFill', content: 'onFill' },
  secondary: { fill: 'primaryTint', content: 'primary' },
  ghost: { content: 'primary' },
  danger: { fill: 'dangerFill', content: 'onFill' },
  dangerGhost: { content: 'danger' },
};

const SIZES = {
  small: { textVariant: 'bodyStrong', iconSize: 16 },
  medium: { textVariant: 'subheading', iconSize: 18 },
  large: { textVariant: 'subheading', iconSize: 22 },
};

/** Ignores presses while `loading` is true or the promise returned by `onPress` is pending. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon: Icon,
  loading = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const haptics = useHaptics();
  const isPendingRef = useRef(false);
  const { fill, content } = VARIANTS[variant];
  const { textVariant, iconSize } = SIZES[size];

  function handlePress() {
    if (loading || isPendingRef.current) return;
    haptics.trigger('impact');
    const result = onPress();
    if (typeof result?.then !== 'function') return;
    isPendingRef.current = true;
    Promise.resolve(result).finally(() => {
      isPendingRef.current = false;
    });
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      onPress={handlePress}
      style={[styles.button, styles[size], fill && { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden size="small" color={colors[content]} />}
      {!loading && Icon && <Icon size={iconSize} color={colors[content]} strokeWidth={2.2} />}
      <Text variant={textVariant} color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  medium: { minHeight: sizes.field },
  large: { minHeight: sizes.crewTarget },
  label: { flexShrink: 1 },
}));
