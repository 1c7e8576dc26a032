import { View } from 'react-native';
import { createThemedStyles, Skeleton } from '../../../design-system';
import { GRID_RIGHT_MARGIN, GUTTER_WIDTH } from './layout';

const BLOCK_HEIGHTS = [120, 60, 150];

export function GridSkeleton() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.grid}>
      {BLOCK_HEIGHTS.map((height) => (
        <Skeleton key={height} height={height} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  grid: {
    flex: 1,
    gap: spacing.xl,
    overflow: 'hidden',
    paddingTop: spacing.xl,
    paddingLeft: GUTTER_WIDTH,
    paddingRight: GRID_RIGHT_MARGIN,
    backgroundColor: colors.surface,
  },
}));
