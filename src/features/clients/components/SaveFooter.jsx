import { Button, Notice, StickyFooter } from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';

/**
 * `submission` is the result of `useSubmit(form)`. After a concurrent edit, the user may save over
 * `latestVersion`, the record's current version.
 */
export function SaveFooter({ label, form, submission, latestVersion }) {
  const { submit, isSubmitting, submitError } = submission;

  function overwriteRecord() {
    form.setValue('version', latestVersion);
    submit();
  }

  return (
    <StickyFooter>
      {submitError?.code === 'version_conflict' ? (
        <Notice
          tone="warning"
          message={submitError.message}
          action={{ label: 'Replace their changes with mine', onPress: overwriteRecord }}
        />
      ) : (
        <SubmitErrorNotice error={submitError} onRetry={submit} />
      )}
      <Button label={label} loading={isSubmitting} onPress={submit} />
    </StickyFooter>
  );
}
