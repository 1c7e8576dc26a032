import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import {
  useArchiveLocationMutation,
  useCreateLocationMutation,
  useUpdateLocationMutation,
} from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import {
  Button,
  ChipGroup,
  FormTextField,
  Sheet,
  showToast,
  useConfirm,
} from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { useCloseConfirmation } from '../../../forms/useCloseConfirmation';
import { useSubmit } from '../../../forms/useSubmit';
import { locationSchema } from '../schemas';
import { LOCATION_KINDS } from '../stock';

const KIND_OPTIONS = Object.entries(LOCATION_KINDS).map(([value, { label, icon }]) => ({
  value,
  label,
  icon,
}));

/** Edits `location`, or adds one if it is null. */
export function LocationSheet({ location, isOpen, onClose }) {
  const confirm = useConfirm();
  const [createLocation] = useCreateLocationMutation();
  const [updateLocation] = useUpdateLocationMutation();
  const [archiveLocation] = useArchiveLocationMutation();
  const { id, ...defaultValues } = location ?? { name: '', kind: 'warehouse' };
  const form = useForm({ defaultValues, resolver: yupResolver(locationSchema) });
  const { field: kind } = useController({ control: form.control, name: 'kind' });
  const requestClose = useCloseConfirmation(form, onClose);

  function closeSheet(message) {
    showToast({ tone: 'success', message });
    onClose();
  }

  const { submit, isSubmitting, submitError } = useSubmit(form, async (body) => {
    await (id ? updateLocation({ id, body }) : createLocation({ body })).unwrap();
    closeSheet('Location saved');
  });

  async function removeLocation() {
    const isConfirmed = await confirm({
      title: `Remove ${location.name}?`,
      message: 'Its movements stay in the history.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!isConfirmed) return;
    await archiveLocation({ id })
      .unwrap()
      .then(() => closeSheet('Location removed'), showErrorToast);
  }

  return (
    <Sheet
      title={id ? 'Edit location' : 'New location'}
      isOpen={isOpen}
      onClose={requestClose}
      footer={
        <>
          <SubmitErrorNotice error={submitError} onRetry={submit} />
          <Button label="Save location" loading={isSubmitting} onPress={submit} />
          {id && <Button label="Remove location" variant="dangerGhost" onPress={removeLocation} />}
        </>
      }
    >
      <ChipGroup label="Kind" options={KIND_OPTIONS} value={kind.value} onChange={kind.onChange} />
      <FormTextField control={form.control} name="name" label="Name" autoCapitalize="words" />
    </Sheet>
  );
}
