import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { isApiError } from '../api/ApiError';

/** Shows each server message beside its field, and any that has no field for the whole form. */
function applyApiError(form, apiError) {
  const fieldErrors = Object.entries(apiError.fields);
  const isFormField = ([path]) => form.getValues(path) !== undefined;

  fieldErrors.filter(isFormField).forEach(([path, message], index) => {
    form.setError(path, { type: 'server', message }, { shouldFocus: index === 0 });
  });

  if (fieldErrors.length === 0 || !fieldErrors.every(isFormField)) {
    form.setError('root.server', { type: apiError.code, message: apiError.message });
  }
}

/**
 * `submit` validates `form` and calls `saveValues` with the converted values. An ApiError that
 * `saveValues` throws (use `.unwrap()`) is put on the form, and the input is kept.
 *
 * `submitError` is `{ code, message }` for a failure that belongs to no field.
 */
export function useSubmit(form, saveValues) {
  const { isSubmitting, errors } = useFormState({ control: form.control });
  // `isSubmitting` changes only after a render, which is too late to stop a double tap.
  const isPendingRef = useRef(false);

  async function trySaveValues(values) {
    try {
      await saveValues(values);
    } catch (error) {
      if (!isApiError(error)) throw error;
      applyApiError(form, error);
    }
  }

  async function submit() {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      await form.handleSubmit(trySaveValues)();
    } finally {
      isPendingRef.current = false;
    }
  }

  const serverError = errors.root?.server;
  const submitError = serverError && { code: serverError.type, message: serverError.message };
  return { submit, isSubmitting, submitError };
}
