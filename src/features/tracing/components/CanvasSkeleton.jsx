import { View } from 'react-native';
import { createThemedStyles, LoadingRegion, Skeleton, useTheme } from '../../../design-system';

/** Replaces an edge-to-edge picture and the controls below it. */
export function CanvasSkeleton() {
  const styles = useStyles();
  const { radii, sizes } = useTheme();
  return (
    <LoadingRegion style={styles.fill}>
      <Skeleton height="auto" radius={0} style={styles.fill} />
      <View style={styles.controls}>
        <Skeleton width="40%" height={24} />
        <Skeleton width="70%" />
        <Skeleton width="55%" />
        <Skeleton height={sizes.field} radius={radii.control} style={styles.button} />
      </View>
    </LoadingRegion>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  fill: { flex: 1 },
  controls: { gap: spacing.md, padding: spacing.lg },
  button: { marginTop: spacing.xl },
}));
