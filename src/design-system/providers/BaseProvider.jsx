import { useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { HapticsContext, noOpHaptics } from '../hooks/useHaptics';
import { ReducedMotionContext, useReducedMotionSetting } from '../hooks/useReducedMotion';
import { ToastHost } from '../states/Toast';
import { ThemeContext } from '../theme/ThemeContext';
import { darkTheme, lightTheme } from '../theme/themes';
import { PlatformViewsContext } from './PlatformViewsContext';

/** The contexts that DesignSystemProvider and BrowserDesignSystemProvider share. */
export function BaseProvider({ platformViews, mode = 'system', haptics = noOpHaptics, children }) {
  const systemScheme = useColorScheme();
  const isMotionReduced = useReducedMotionSetting();
  const scheme = mode === 'system' ? systemScheme : mode;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  return (
    <View style={{ flex: 1, overflow: 'hidden', backgroundColor: theme.colors.background }}>
      <SafeAreaProvider>
        <PlatformViewsContext value={platformViews}>
          <ReducedMotionContext value={isMotionReduced}>
            <ThemeContext value={theme}>
              <HapticsContext value={haptics}>
                {children}
                <ToastHost />
              </HapticsContext>
            </ThemeContext>
          </ReducedMotionContext>
        </PlatformViewsContext>
      </SafeAreaProvider>
    </View>
  );
}
