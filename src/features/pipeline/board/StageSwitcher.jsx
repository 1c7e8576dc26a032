import { View } from 'react-native';
import { createThemedStyles, Text, Touchable, useTheme } from '../../../design-system';
import { STAGES } from '../stages';

/** Shows every column's count at once, and jumps to a column. */
export function StageSwitcher({ totals, selectedIndex, onSelect }) {
  const styles = useStyles();
  const { tones } = useTheme();

  return (
    <View role="tablist" style={styles.switcher}>
      {STAGES.map(({ value, label, tone, icon: Icon }, index) => {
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
            <Icon size={16} color={text} />
            <Text variant="label" color={isSelected ? tone : 'textSecondary'} tabular>
              {totals[value].count}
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
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 6,
    minHeight: sizes.touchTarget,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
