import { useFormState } from 'react-hook-form';
import { Button, Sheet, useConfirm } from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { DISCARD_CONFIRMATION } from '../../../forms/useDiscardConfirmation';
import { useSubmit } from '../../../forms/useSubmit';

/** A short form above a picker. `onSave(values)` returns a promise; the sheet then closes. */
export function QuickAddSheet({ form, submitLabel, submitSize, onSave, onClose, ...sheetProps }) {
  const confirm = useConfirm();
  const { isDirty } = useFormState({ control: form.control });

  function closeSheet() {
    onClose();
    form.reset();
  }

  async function requestClose() {
    if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) closeSheet();
  }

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
