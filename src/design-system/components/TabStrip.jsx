import { ScrollView, View } from 'react-native';
import { useHaptics } from '../hooks/useHaptics';
import { useRevealSelection } from '../hooks/useRevealSelection';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Badge } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `tabs` is `[{ value, label, count? }]`. The background is opaque, so it can be sticky. */
export function TabStrip({ tabs, value, onChange, style }) {
  const styles = useStyles();
  const haptics = useHaptics();
  const { scrollRef, handleItemLayout } = useRevealSelection(value);

  function selectTab(tab) {
    haptics.trigger('selection');
    onChange(tab.value);
  }

  return (
    <View style={[styles.strip, style]}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.scrollContent}
      >
        <View role="tablist" style={styles.tabs}>
          {tabs.map((tab) => {
            const isSelected = tab.value === value;
            return (
              <Touchable
                key={tab.value}
                role="tab"
                aria-selected={isSelected}
                pressScale={1}
                onPress={() => selectTab(tab)}
                onLayout={(event) => handleItemLayout(tab.value, event)}
                style={styles.tab}
              >
                <Text variant="bodyStrong" color={isSelected ? 'primary' : 'textSecondary'}>
                  {tab.label}
                </Text>
                {tab.count > 0 && (
                  <Badge label={tab.count} tone={isSelected ? 'primary' : 'neutral'} />
                )}
                {isSelected && <View style={styles.underline} />}
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, contentColumn, sizes, spacing }) => ({
  strip: {
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderBottomColor: colors.track,
  },
  scroll: contentColumn,
  scrollContent: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
  },
  underline: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.primary,
  },
}));
