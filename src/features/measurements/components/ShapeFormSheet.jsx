import { View } from 'react-native';
import { Button, createThemedStyles, Sheet } from '../../../design-system';
import { useCloseConfirmation } from '../../../forms/useCloseConfirmation';

/** The sheet around a line's or a reference's `form`. It closes after `onApply` or `onRemove`. */
export function ShapeFormSheet({ form, onClose, onApply, onRemove, ...sheetProps }) {
  const styles = useStyles();
  const requestClose = useCloseConfirmation(form, onClose);

  function applyValues(values) {
    onClose();
    onApply(values);
  }

  function removeShape() {
    onClose();
    onRemove();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={requestClose}
      footer={
        <View style={styles.footer}>
          {onRemove && <Button label="Remove" variant="dangerGhost" onPress={removeShape} />}
          <Button label="Apply" onPress={form.handleSubmit(applyValues)} style={styles.apply} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  footer: { flexDirection: 'row', gap: spacing.sm },
  apply: { flex: 1 },
}));
