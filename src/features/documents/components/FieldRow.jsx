import { Children } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../design-system';

/** Puts fields side by side at equal widths. */
export function FieldRow({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
}));
