import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { OverlayProvider, useTheme } from '../design-system';

const DOCUMENT_TITLE = { formatter: (options) => options?.documentTitle ?? 'Eavelight' };

function createNavigationTheme({ isDark, colors }) {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

/** The themed NavigationContainer, with the host of sheets and confirmations inside it. */
export function NavigationRoot({ children, ...containerProps }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={DOCUMENT_TITLE} {...containerProps}>
      <OverlayProvider>{children}</OverlayProvider>
    </NavigationContainer>
  );
}
