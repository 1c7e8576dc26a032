import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { usePlatformViews } from '../providers/PlatformViewsContext';
import { createThemedStyles } from '../theme/createThemedStyles';

/** Render as the last child of Screen. Stays above the home indicator and the keyboard. */
export function StickyFooter({ children, style }) {
  const styles = useStyles();
  const { KeyboardStickyView } = usePlatformViews();
  const bottomInset = useBottomInset();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset + tabBarHeight }}
      style={[styles.footer, { paddingBottom: bottomInset }]}
    >
      <View style={[styles.content, style]}>{children}</View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors, contentColumn, spacing }) => ({
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  content: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
