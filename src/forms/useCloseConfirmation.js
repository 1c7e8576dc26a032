import { useFormState } from 'react-hook-form';
import { useConfirm } from '../design-system';
import { DISCARD_CONFIRMATION } from './useDiscardConfirmation';

/** Returns a sheet's `onClose`, which asks first if `form` has unsaved input. */
export function useCloseConfirmation(form, onClose) {
  const confirm = useConfirm();
  const { isDirty } = useFormState({ control: form.control });

  return async function requestClose() {
    if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) onClose();
  };
}
