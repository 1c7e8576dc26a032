import { View } from 'react-native';
import { createThemedStyles, Text, Touchable, useTheme } from '../../../design-system';
import { STAGES } from '../stages';

/** Shows every column's count at once, and jumps to a column. */
export function StageSwitcher({ totals, selectedIndex, onSelect }) {
  const styles = useStyles();
  const { tones } = useTheme();

  return (
    <View role="tablist" style={styles.switcher}>
      {STAGES.map(({ value, label, shortLabel, tone }, index) => {
        const isSelected = index === selectedIndex;
        const { text, tint } = tones[tone];
        return (
          <Touchable
            key={value}
            role="tab"
            aria-label={`${label}, ${totals[value].count}`}
            aria-selected={isSelected}
            onPress={() => onSelect(index)}
            style={[styles.tab, isSelected && { backgroundColor: tint, borderColor: text }]}
          >
            <Text variant="bodyStrong" color={tone} tabular>
              {totals[value].count}
            </Text>
            <Text variant="tabLabel" color={isSelected ? tone : 'textSecondary'} numberOfLines={1}>
              {shortLabel}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, contentColumn, radii, sizes, spacing }) => ({
  switcher: { ...contentColumn, flexDirection: 'row', gap: 6, paddingHorizontal: spacing.lg },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.field,
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
