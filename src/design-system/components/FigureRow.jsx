import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Text } from './Text';

/** `figures` is a list of `{ label, value }`. */
export function FigureRow({ figures }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`}>
          <Text variant="heading" tabular>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
