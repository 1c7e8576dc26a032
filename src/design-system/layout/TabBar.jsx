import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Animated, View } from 'react-native';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useHaptics } from '../hooks/useHaptics';
import { useTransitionValue } from '../hooks/useTransitionValue';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';
import { motion, spacing } from '../tokens/metrics';

function TabBarItem({ label, icon: Icon, isFocused, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const colorName = isFocused ? 'primary' : 'textTertiary';
  const opacity = useTransitionValue(isFocused ? 1 : 0, motion.fastMs);
  const scaleX = useTransitionValue(isFocused ? 1 : 0.6, motion.standardMs);

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isFocused}
      onPress={onPress}
      style={styles.item}
    >
      <View style={styles.icon}>
        <Animated.View style={[styles.pill, { opacity, transform: [{ scaleX }] }]} />
        <View>
          <Icon color={colors[colorName]} size={22} />
        </View>
      </View>
      <Text variant="tabLabel" color={colorName} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}

/** `tabBar` for React Navigation. Reads `tabBarIcon` and `tabBarLabel` or `title` from options. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const haptics = useHaptics();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function handlePress(route, isFocused) {
    haptics.trigger('selection');
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      <View role="tablist" style={styles.items}>
        {state.routes.map((route, index) => {
          const { options } = descriptors[route.key];
          const isFocused = index === state.index;
          return (
            <TabBarItem
              key={route.key}
              label={options.tabBarLabel ?? options.title ?? route.name}
              icon={options.tabBarIcon}
              isFocused={isFocused}
              onPress={() => handlePress(route, isFocused)}
            />
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, contentColumn, radii }) => ({
  bar: {
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  items: { ...contentColumn, flexDirection: 'row' },
  // Items share the free space, so that a long label at a large text size widens its own item.
  item: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 3, borderRadius: radii.control },
  icon: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center' },
  pill: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
}));
