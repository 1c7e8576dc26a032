import { Button, Sheet } from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { useCloseConfirmation } from '../../../forms/useCloseConfirmation';
import { useSubmit } from '../../../forms/useSubmit';

/** A short form above a picker. `onSave(values)` returns a promise; the sheet then closes. */
export function QuickAddSheet({ form, submitLabel, submitSize, onSave, onClose, ...sheetProps }) {
  function closeSheet() {
    onClose();
    form.reset();
  }

  const requestClose = useCloseConfirmation(form, closeSheet);

  const { submit, isSubmitting, submitError } = useSubmit(form, async (values) => {
    await onSave(values);
    closeSheet();
  });

  return (
    <Sheet
      {...sheetProps}
      onClose={requestClose}
      footer={
        <>
          <SubmitErrorNotice error={submitError} onRetry={submit} />
          <Button label={submitLabel} size={submitSize} loading={isSubmitting} onPress={submit} />
        </>
      }
    />
  );
}
