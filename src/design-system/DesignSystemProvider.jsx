import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { HapticsContext, noOpHaptics } from './hooks/useHaptics';
import { ToastHost } from './states/Toast';
import { ThemeContext } from './theme/ThemeContext';
import { darkTheme, lightTheme } from './theme/themes';

/** Root provider. Sheets also need an OverlayProvider below the app's own providers. */
export function DesignSystemProvider({ mode = 'system', haptics = noOpHaptics, children }) {
  const systemScheme = useColorScheme();
  const scheme = mode === 'system' ? systemScheme : mode;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  return (
    <GestureHandlerRootView
      style={{ flex: 1, overflow: 'hidden', backgroundColor: theme.colors.background }}
    >
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeContext value={theme}>
            <HapticsContext value={haptics}>
              {children}
              <ToastHost />
            </HapticsContext>
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
