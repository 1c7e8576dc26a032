import { ScrollView, View } from 'react-native';
import { useHaptics } from '../hooks/useHaptics';
import { useRevealSelection } from '../hooks/useRevealSelection';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A checkbox when `selected` is a boolean, otherwise a button. */
export function Chip({ label, selected, count, icon: Icon, onPress, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const haptics = useHaptics();
  const contentColor = selected ? 'onFill' : 'textSecondary';

  function handlePress() {
    haptics.trigger('selection');
    onPress();
  }

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={handlePress}
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, selected && styles.selectedPill]}>
        {Icon && <Icon size={15} color={colors[contentColor]} />}
        <Text variant="label" color={contentColor} numberOfLines={1}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" color={contentColor} tabular>
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** Single choice among `options`. Wraps, or scrolls to the screen edges when `scrollable`. */
export function ChipGroup({ label, options, value, onChange, scrollable = false, style }) {
  const styles = useStyles();
  const { scrollRef, handleItemLayout } = useRevealSelection(value);
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, scrollable ? styles.inset : styles.wrapping, style]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          count={option.count}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={(event) => handleItemLayout(option.value, event)}
        />
      ))}
    </View>
  );

  if (!scrollable) return chips;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.primaryFill, borderColor: colors.primaryFill },
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: spacing.lg },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
}));
