import Inbox from 'lucide-react-native/icons/inbox';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { IconTile } from '../components/IconTile';
import { Text } from '../components/Text';
import { createThemedStyles } from '../theme/createThemedStyles';

/** `action` and `secondaryAction` hold Button props. `compact` is for use inside a card, tab or sheet. */
export function EmptyView({
  icon = Inbox,
  tone = 'primary',
  title,
  message,
  action,
  secondaryAction,
  compact = false,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <View style={[styles.container, compact && styles.compact, style]} {...props}>
      <View style={compact ? styles.compactIcon : styles.iconRing}>
        <IconTile icon={icon} tone={tone} size={compact ? 48 : 64} />
      </View>
      {Boolean(title) && (
        <Text variant={compact ? 'subheading' : 'heading'} align="center" style={styles.text}>
          {title}
        </Text>
      )}
      {Boolean(message) && (
        <Text color="textSecondary" align="center" style={styles.text}>
          {message}
        </Text>
      )}
      {action && (
        <Button
          variant={compact ? 'secondary' : 'primary'}
          size={compact ? 'small' : 'medium'}
          style={styles.action}
          {...action}
        />
      )}
      {secondaryAction && <Button variant="ghost" {...secondaryAction} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 48,
  },
  compact: { flexGrow: 0, paddingVertical: spacing.xl },
  iconRing: {
    padding: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compactIcon: { marginBottom: spacing.sm },
  text: { maxWidth: 320 },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.xl },
}));
