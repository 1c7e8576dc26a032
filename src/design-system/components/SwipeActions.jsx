import { useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useHaptics } from '../hooks/useHaptics';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';
import { Text } from './Text';
import { SwipeContext, Touchable } from './Touchable';

/**
 * Reveals `actions` (`[{ label, icon, tone?, onPress }]`) on a left swipe. Each action must also
 * be reachable by tapping, for example on the detail screen.
 */
export function SwipeActions({ actions, children }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const haptics = useHaptics();
  const [isOpen, setIsOpen] = useState(false);
  const [isSwiping, setIsSwiping] = useState(false);

  function handleWillOpen() {
    haptics.trigger('selection');
    setIsOpen(true);
  }

  // With reduced motion the row settles before the browser dispatches the drag's click.
  function endSwipe() {
    setTimeout(() => setIsSwiping(false), 0);
  }

  function renderActions(_progress, _translation, swipeable) {
    return (
      <View aria-hidden={!isOpen} inert={!isOpen} style={styles.actions}>
        {actions.map(({ label, icon: Icon, tone = 'primary', onPress }) => (
          <Touchable
            key={label}
            onPress={() => {
              swipeable.close();
              onPress();
            }}
            style={[
              styles.action,
              { backgroundColor: tones[tone].tint, borderColor: tones[tone].border },
            ]}
          >
            <Icon size={20} color={tones[tone].text} />
            <Text variant="captionStrong" color={tone} numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    );
  }

  if (actions.length === 0) return children;
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableWillOpen={handleWillOpen}
      onSwipeableWillClose={() => setIsOpen(false)}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableCloseStartDrag={() => setIsSwiping(true)}
      onSwipeableOpen={endSwipe}
      onSwipeableClose={endSwipe}
      containerStyle={styles.container}
    >
      <SwipeContext value={isSwiping}>{children}</SwipeContext>
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  container: { overflow: 'visible' },
  actions: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm },
  action: {
    minWidth: 72,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
  },
}));
