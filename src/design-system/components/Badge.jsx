import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon: Icon, style }) {
  const styles = useStyles();
  const { text, tint, border } = useTheme().tones[tone];
  // The outer row keeps the pill at its content width in a column without overriding the
  // parent's alignItems, as alignSelf would.
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.pill, { backgroundColor: tint, borderColor: border }]}>
        {Icon && <Icon size={12} color={text} strokeWidth={2.5} />}
        <Text variant="captionStrong" color={tone} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
}));
