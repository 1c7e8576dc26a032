import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../components/Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';

/**
 * Banner at the top of the window. Pass the navigator as `children`: the banner takes over the
 * top safe-area inset while visible, so screens below it do not pad that inset again.
 */
export function OfflineNotice({ isVisible = true, message = "You're offline", children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <>
      {isVisible && (
        <View role="status" aria-live="polite" style={[styles.banner, { paddingTop: insets.top }]}>
          <WifiOff size={14} color={colors.warning} />
          <Text variant="label" color="warning" style={styles.message}>
            {message}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext.Provider value={isVisible ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext.Provider>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.warningTint,
  },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
}));
