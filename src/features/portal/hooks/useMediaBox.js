import { useWindowDimensions } from 'react-native';

const MAX_WINDOW_HEIGHT_RATIO = 0.58;

/** Returns a full-width style with the media's aspect ratio, but never as tall as the window. */
export function useMediaBox({ width, height }) {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  return { width: '100%', aspectRatio: width / height, maxHeight };
}
