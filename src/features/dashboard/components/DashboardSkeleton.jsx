import { View } from 'react-native';
import {
  createThemedStyles,
  ListSkeleton,
  QuickActionsSkeleton,
  Skeleton,
  useTheme,
} from '../../../design-system';

const TILE_HEIGHT = 146;

export function DashboardSkeleton() {
  const styles = useStyles();
  const { radii } = useTheme();
  return (
    <View style={styles.content}>
      <View style={styles.tiles}>
        <Skeleton width="48%" height={TILE_HEIGHT} radius={radii.card} />
        <Skeleton width="48%" height={TILE_HEIGHT} radius={radii.card} />
      </View>
      <QuickActionsSkeleton />
      <ListSkeleton rowCount={4} />
    </View>
  );
}

const useStyles = createThemedStyles(({ contentColumn, spacing }) => ({
  content: {
    ...contentColumn,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  tiles: { flexDirection: 'row', justifyContent: 'space-between' },
}));
