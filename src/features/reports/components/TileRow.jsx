import { View } from 'react-native';
import { createThemedStyles, MetricTile } from '../../../design-system';

/** `tiles` holds MetricTile props. The tiles stack when a value needs more than half the row. */
export function TileRow({ tiles }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {tiles.map((tile) => (
        <MetricTile key={tile.label} {...tile} style={styles.tile} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flex: 0, flexGrow: 1, flexBasis: 'auto', minWidth: '47%' },
}));
