import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';
import { CountBadge } from './CountBadge';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  surface: 'text',
  plain: 'textSecondary',
  tinted: 'primary',
  filled: 'onFill',
  overlay: 'onNight',
};

/** `label` is the accessible name. The `overlay` variant is for use on top of pictures. */
export function IconButton({
  icon: Icon,
  label,
  variant = 'surface',
  size = 'medium',
  color = ICON_COLORS[variant],
  unreadCount,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={unreadCount ? `${label}, ${unreadCount} unread` : label}
      pressScale={0.92}
      style={[styles.button, styles[size], styles[variant], style]}
      {...props}
    >
      <Icon size={size === 'large' ? 24 : 20} color={colors[color]} />
      <CountBadge count={unreadCount} style={styles.count} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  count: { position: 'absolute', top: -3, right: -3 },
  medium: { width: sizes.touchTarget, height: sizes.touchTarget },
  large: { width: sizes.crewTarget, height: sizes.crewTarget },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.primaryTint },
  filled: { backgroundColor: colors.primaryFill },
  overlay: { backgroundColor: colors.imageScrim },
}));
