import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../design-system';

/** Puts its fields side by side, in equal widths. */
export function FieldRow({ children }) {
  const { spacing } = useTheme();
  return (
    <View style={[styles.row, { gap: spacing.md }]}>
      {Children.map(children, (child) => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, cell: { flex: 1 } });
