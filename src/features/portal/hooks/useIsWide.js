import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WINDOW_WIDTH = 900;

/** True when the window has room for two columns. */
export function useIsWide() {
  return useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
}
