import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useDeclinePortalEstimateMutation } from '../../../api/api';
import { Button, FormTextField, Sheet } from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { useSubmit } from '../../../forms/useSubmit';
import { declineSchema } from '../schemas';

/** The typed reason is kept when the sheet closes, so closing needs no confirmation. */
export function DeclineSheet({ proposal, isOpen, onClose }) {
  const [declineProposal] = useDeclinePortalEstimateMutation();
  const form = useForm({
    defaultValues: { reason: '' },
    resolver: standardSchemaResolver(declineSchema),
  });
  const { submit, isSubmitting, submitError } = useSubmit(form, async (body) => {
    await declineProposal({ id: proposal.id, body }).unwrap();
    onClose();
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Decline this proposal?"
      subtitle={`${proposal.company.name} will see your answer.`}
      footer={
        <>
          <SubmitErrorNotice error={submitError} onRetry={submit} />
          <Button
            variant="danger"
            label="Decline proposal"
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Price, timing or something else"
        optional
        multiline
      />
    </Sheet>
  );
}
