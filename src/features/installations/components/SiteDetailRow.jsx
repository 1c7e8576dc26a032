import { View } from 'react-native';
import { createThemedStyles, IconTile, Text } from '../../../design-system';

/** A row of a MenuGroup whose `text` is never truncated. */
export function SiteDetailRow({ icon, label, text }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone="neutral" />
      <View style={styles.body}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="bodyStrong" selectable>
          {text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  body: { flex: 1 },
}));
