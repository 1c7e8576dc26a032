import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Text } from './Text';

/** `children` replaces the value text. `emphasized` is for a total. */
export function DetailRow({
  label,
  value,
  valueColor = 'text',
  emphasized = false,
  children,
  style,
}) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <Text
        variant={emphasized ? 'subheading' : 'body'}
        color={emphasized ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
      {children ?? (
        <Text
          variant={emphasized ? 'heading' : 'bodyStrong'}
          color={valueColor}
          align="right"
          tabular
          style={styles.value}
        >
          {value}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingVertical: 6,
  },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
}));
