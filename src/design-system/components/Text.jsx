import { Text as NativeText } from 'react-native';
import { useTheme } from '../theme/ThemeContext';

const MAX_FONT_SCALE = 1.6;

/** `variant` is a key of `theme.typography`; `color` is a key of `theme.colors`. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  tabular = false,
  style,
  ...props
}) {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        align && { textAlign: align },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
