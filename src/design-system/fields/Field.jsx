import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { Text } from '../components/Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';

/** Label above a control, and its `error` or `hint` below. `messageId` identifies that text. */
export function Field({ label, hint, error, optional = false, messageId, children, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <View style={styles.labelRow}>
          <Text variant="label" color="textSecondary" style={styles.text}>
            {label}
          </Text>
          {optional && (
            <Text variant="caption" color="textTertiary">
              Optional
            </Text>
          )}
        </View>
      )}
      {children}
      {Boolean(error) && (
        <View style={styles.errorRow}>
          <View style={styles.errorIcon}>
            <CircleAlert size={14} color={colors.danger} />
          </View>
          <Text
            id={messageId}
            role="alert"
            aria-live="polite"
            variant="footnote"
            color="danger"
            style={styles.text}
          >
            {error}
          </Text>
        </View>
      )}
      {!error && Boolean(hint) && (
        <Text id={messageId} variant="footnote" color="textTertiary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: 6,
  },
  errorRow: { flexDirection: 'row', gap: 6 },
  errorIcon: { paddingTop: 2 },
  text: { flexShrink: 1 },
}));
