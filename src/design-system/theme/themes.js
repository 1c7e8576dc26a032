import { darkColors, lightColors } from '../tokens/colors';
import { motion, radii, sizes, spacing } from '../tokens/metrics';
import { fonts, typography } from '../tokens/typography';

const TONE_NAMES = ['neutral', 'primary', 'success', 'warning', 'danger', 'info'];
// The light tints are close to the background color, so tinted shapes get a faint outline.
const TONE_BORDER_ALPHA_HEX = '24';

function createTheme({ isDark, colors, shadows }) {
  const tones = Object.fromEntries(
    TONE_NAMES.map((name) => [
      name,
      {
        text: colors[name],
        // The light theme's warning text color looks brown as a bar.
        fill: name === 'warning' ? colors.warningFill : colors[name],
        tint: colors[`${name}Tint`],
        border: colors[name] + TONE_BORDER_ALPHA_HEX,
      },
    ]),
  );
  const contentColumn = { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' };
  return {
    isDark,
    colors,
    tones,
    shadows,
    fonts,
    typography,
    spacing,
    radii,
    sizes,
    motion,
    contentColumn,
  };
}

export const lightTheme = createTheme({
  isDark: false,
  colors: lightColors,
  shadows: {
    card: '0 2px 8px rgba(44, 20, 92, 0.05)',
    raised: '0 8px 24px rgba(44, 20, 92, 0.16)',
    primary: '0 6px 16px rgba(109, 41, 217, 0.36)',
  },
});

export const darkTheme = createTheme({
  isDark: true,
  colors: darkColors,
  shadows: {
    card: '0 2px 8px rgba(0, 0, 0, 0.24)',
    raised: '0 8px 24px rgba(0, 0, 0, 0.5)',
    primary: '0 6px 16px rgba(0, 0, 0, 0.5)',
  },
});
