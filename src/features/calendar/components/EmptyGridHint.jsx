import { View } from 'react-native';
import { createThemedStyles, Text } from '../../../design-system';

export function EmptyGridHint({ view, crew }) {
  const styles = useStyles();
  const subject = crew ? `${crew.name} has no jobs` : 'No jobs';
  return (
    <View style={styles.bar}>
      <Text variant="footnote" color="primary" align="center">
        {`${subject} ${view === 'week' ? 'this week' : 'on this day'}. Tap + to book one.`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.primaryTint,
  },
}));
