import { View } from 'react-native';
import {
  Card,
  createThemedStyles,
  ListSkeleton,
  ScrollContent,
  Skeleton,
  useTheme,
} from '../../../design-system';

/** The shapes of the progress bar, the current job's card and the next job. */
export function TodaySkeleton() {
  const styles = useStyles();
  const { radii, sizes } = useTheme();
  return (
    <ScrollContent scrollEnabled={false}>
      <Skeleton height={8} style={styles.progress} />
      <Card padded={false} style={styles.card}>
        <Skeleton height={140} radius={0} />
        <View style={styles.body}>
          <Skeleton width="60%" />
          <Skeleton width="45%" height={22} />
          <Skeleton width="70%" />
          <Skeleton height={sizes.crewTarget} radius={radii.control} />
        </View>
      </Card>
      <ListSkeleton rowCount={2} />
    </ScrollContent>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  progress: { marginVertical: spacing.xs },
  card: { overflow: 'hidden' },
  body: { gap: spacing.md, padding: spacing.lg },
}));
