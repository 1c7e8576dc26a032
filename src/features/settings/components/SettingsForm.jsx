import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { showErrorToast } from '../../../api/showErrorToast';
import { Button, FormContent, showToast, StickyFooter, useConfirm } from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { useDiscardConfirmation } from '../../../forms/useDiscardConfirmation';
import { useSubmit } from '../../../forms/useSubmit';
import { useIsAdmin } from '../hooks/useIsAdmin';
import { ReadOnlyNotice } from './ReadOnlyNotice';

/**
 * The body of a settings form, which returns to the previous screen after a save. It is read-only
 * for office staff.
 *
 * - `children({ control, editable }, form)` renders the fields.
 * - `onSave(values)` resolves to the message of the success toast, or to null to stay on the form.
 * - `action` is a button below the fields, such as Delete:
 *   `{ label, icon, destructive, confirmation, run, successMessage }`.
 */
export function SettingsForm({
  schema,
  defaultValues,
  submitLabel = 'Save',
  onSave,
  action,
  children,
}) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isAdmin = useIsAdmin();
  const form = useForm({ defaultValues, resolver: yupResolver(schema) });
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);

  function closeForm(message) {
    showToast({ tone: 'success', message });
    allowLeaving();
    navigation.goBack();
  }

  const { submit, isSubmitting, submitError } = useSubmit(form, async (values) => {
    const successMessage = await onSave(values);
    if (successMessage) closeForm(successMessage);
  });

  async function runAction() {
    const { label, destructive, confirmation, run, successMessage } = action;
    if (!(await confirm({ confirmLabel: label, destructive, ...confirmation }))) return;
    try {
      await run();
      closeForm(successMessage);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <>
      <FormContent>
        <ReadOnlyNotice />
        {children({ control: form.control, editable: isAdmin }, form)}
        {isAdmin && action && (
          <Button
            label={action.label}
            icon={action.icon}
            variant={action.destructive ? 'dangerGhost' : 'secondary'}
            onPress={runAction}
          />
        )}
      </FormContent>
      {isAdmin && (
        <StickyFooter>
          <SubmitErrorNotice error={submitError} onRetry={submit} />
          <Button label={submitLabel} loading={isSubmitting} onPress={submit} />
        </StickyFooter>
      )}
    </>
  );
}
