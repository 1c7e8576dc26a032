import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useApprovePortalEstimateMutation } from '../../../api/api';
import { useHaptics } from '../../../design-system';
import { useSubmit } from '../../../forms/useSubmit';
import { approvalSchema, EMPTY_APPROVAL } from '../schemas';

/** The signature form of `proposal`. `wasRevised` is true once a newer revision has loaded. */
export function useApprovalForm({ id, revision }, selectedItemIndexes) {
  const haptics = useHaptics();
  const [approveProposal] = useApprovePortalEstimateMutation();
  const [initialRevision] = useState(revision);
  const form = useForm({
    defaultValues: EMPTY_APPROVAL,
    resolver: standardSchemaResolver(approvalSchema),
    // The keyboard would cover the signature pad.
    shouldFocusError: false,
  });

  // A refused approval also invalidates the cache, so a 409 loads the current revision.
  const submission = useSubmit(form, async ({ signature }) => {
    await approveProposal({ id, body: { revision, signature, selectedItemIndexes } }).unwrap();
    haptics.trigger('success');
  });

  // A drawn signature belongs to the revision that the client saw. The typed name is kept.
  useEffect(() => {
    if (revision === initialRevision) return;
    const { method, signature } = form.getValues();
    form.reset({ method, signature: { name: signature.name, strokes: [] } });
  }, [form, initialRevision, revision]);

  return { form, wasRevised: revision !== initialRevision, ...submission };
}
