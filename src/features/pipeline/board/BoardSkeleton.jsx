import { View } from 'react-native';
import { createThemedStyles, ListSkeleton, Skeleton, useTheme } from '../../../design-system';
import { STAGES } from '../stages';
import { BOARD_PADDING } from './geometry';

export function BoardSkeleton() {
  const styles = useStyles();
  const { radii, sizes } = useTheme();
  return (
    <View style={styles.board}>
      <View style={styles.stages}>
        {STAGES.map(({ value }) => (
          <Skeleton key={value} width="18%" height={sizes.field} radius={radii.control} />
        ))}
      </View>
      <Skeleton width="35%" style={styles.title} />
      <ListSkeleton rowCount={4} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  board: { gap: spacing.lg, paddingHorizontal: BOARD_PADDING },
  stages: { flexDirection: 'row', justifyContent: 'space-between' },
  title: { marginTop: spacing.md },
}));
