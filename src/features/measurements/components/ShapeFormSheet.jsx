import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Button, createThemedStyles, Sheet, useConfirm } from '../../../design-system';
import { DISCARD_CONFIRMATION } from '../../../forms/useDiscardConfirmation';

/** The sheet around a line's or a reference's `form`. It closes after `onApply` or `onRemove`. */
export function ShapeFormSheet({ form, onClose, onApply, onRemove, ...sheetProps }) {
  const styles = useStyles();
  const confirm = useConfirm();
  const { isDirty } = useFormState({ control: form.control });

  async function requestClose() {
    if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) onClose();
  }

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
