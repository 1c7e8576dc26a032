import { createContext, useContext } from 'react';
import { darkTheme, lightTheme } from './themes';

export const ThemeContext = createContext(lightTheme);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Renders `children` with the dark theme regardless of the user's preference. */
export function DarkThemeScope({ children }) {
  return <ThemeContext value={darkTheme}>{children}</ThemeContext>;
}
