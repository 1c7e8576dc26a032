import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useRequestPortalChangeMutation } from '../../../api/api';
import { Button, FormTextField, Notice, Sheet } from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { useSubmit } from '../../../forms/useSubmit';
import { changeRequestSchema } from '../schemas';

/** Works from a link too. The text is kept when the sheet closes, so that needs no confirmation. */
export function ChangeRequestButton({ proposal }) {
  const companyName = proposal.company.name;
  const [isOpen, setIsOpen] = useState(false);
  const [requestChange, { isSuccess }] = useRequestPortalChangeMutation();
  const form = useForm({
    defaultValues: { body: '' },
    resolver: standardSchemaResolver(changeRequestSchema),
  });
  const { submit, isSubmitting, submitError } = useSubmit(form, async (body) => {
    await requestChange({ id: proposal.id, body }).unwrap();
    form.reset();
    setIsOpen(false);
  });

  return (
    <>
      {isSuccess && (
        <Notice
          tone="success"
          title="Request sent"
          message={`${companyName} will get back to you.`}
        />
      )}
      <Button
        variant="secondary"
        icon={PencilLine}
        label="Ask for a change"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Ask for a change"
        subtitle={`This goes straight to ${companyName}.`}
        footer={
          <>
            <SubmitErrorNotice error={submitError} onRetry={submit} />
            <Button label="Send request" loading={isSubmitting} onPress={submit} />
          </>
        }
      >
        <FormTextField
          control={form.control}
          name="body"
          label="What would you like changed?"
          placeholder="Add the garage, or try red and white"
          multiline
        />
      </Sheet>
    </>
  );
}
