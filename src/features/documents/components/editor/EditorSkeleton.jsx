import { createThemedStyles, LoadingRegion, Skeleton, useTheme } from '../../../../design-system';

/** Replaces the client card, the items and the pricing of a `DocumentEditor`. */
export function EditorSkeleton() {
  const styles = useStyles();
  const { radii } = useTheme();
  return (
    <LoadingRegion style={styles.content}>
      <Skeleton height={116} radius={radii.card} />
      <Skeleton width="20%" height={18} />
      <Skeleton height={190} radius={radii.card} />
      <Skeleton width="25%" height={18} />
      <Skeleton height={120} radius={radii.card} />
    </LoadingRegion>
  );
}

const useStyles = createThemedStyles(({ contentColumn, spacing }) => ({
  content: { ...contentColumn, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
}));
