import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';
import { Text } from './Text';
import { toneIcons } from './toneIcons';
import { Touchable } from './Touchable';

/** Inline message. `action` is `{ label, onPress }`. */
export function Notice({
  tone = 'info',
  title,
  message,
  icon: Icon = toneIcons[tone],
  action,
  style,
}) {
  const styles = useStyles();
  const { text, tint, border } = useTheme().tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tint, borderColor: border }, style]}
    >
      <Icon size={20} color={text} />
      <View style={styles.body}>
        {Boolean(title) && <Text variant="bodyStrong">{title}</Text>}
        {Boolean(message) && <Text>{message}</Text>}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="bodyStrong" color={tone}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  body: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -10,
  },
}));
