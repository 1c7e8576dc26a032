import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeContext';
import { darkTheme, lightTheme } from './themes';

/** Returns a hook that gives the style sheet `buildStyles(theme)` for the active theme. */
export function createThemedStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
