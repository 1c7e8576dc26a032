import { useForm } from 'react-hook-form';
import { Button, FormTextField, Sheet, showToast } from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { useCloseConfirmation } from '../../../forms/useCloseConfirmation';
import { useSubmit } from '../../../forms/useSubmit';
import { getChangedDetails, pickSiteDetails, SITE_DETAILS } from '../siteDetails';

const MAX_DETAIL_LENGTH = 2000;

/** `onSave(changes)` resolves once the changes are stored, and rejects with an ApiError. */
export function SiteDetailsSheet({ details, isOpen, onClose, onSave }) {
  const form = useForm({ defaultValues: pickSiteDetails(details) });
  const requestClose = useCloseConfirmation(form, onClose);
  const { submit, isSubmitting, submitError } = useSubmit(form, async (values) => {
    const changes = getChangedDetails(values, form.formState.defaultValues);
    if (Object.keys(changes).length > 0) {
      await onSave(changes);
      showToast({ tone: 'success', message: 'Site details saved' });
    }
    onClose();
  });

  return (
    <Sheet
      title="Site details"
      subtitle="Kept for next year. Clients never see these."
      isOpen={isOpen}
      onClose={requestClose}
      footer={
        <>
          <SubmitErrorNotice error={submitError} onRetry={submit} />
          <Button label="Save details" size="large" loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      {SITE_DETAILS.map(({ icon, ...field }) => (
        <FormTextField
          key={field.name}
          control={form.control}
          maxLength={MAX_DETAIL_LENGTH}
          {...field}
        />
      ))}
    </Sheet>
  );
}
