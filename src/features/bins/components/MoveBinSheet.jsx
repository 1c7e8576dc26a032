import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { Button, Sheet } from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { useCloseConfirmation } from '../../../forms/useCloseConfirmation';
import { useSubmit } from '../../../forms/useSubmit';
import { getChangedDetails } from '../../installations/siteDetails';
import { formatBinTitle } from '../describeBin';
import { binSchema, getBinValues } from '../schemas';
import { DetailFields, NumberField, StatusField } from './binFields';

/** Without `bin`, it adds one. Calls `onSave({ id, number }, changes)`. */
export function MoveBinSheet({ bin, status, clientName, isOpen, onClose, onSave }) {
  const defaultValues = { ...getBinValues(bin), status };
  const form = useForm({ defaultValues, resolver: yupResolver(binSchema) });
  const { control } = form;
  const requestClose = useCloseConfirmation(form, onClose);
  const { submit, isSubmitting, submitError } = useSubmit(form, async ({ number, ...values }) => {
    const changes = { ...getChangedDetails(values, defaultValues), status: values.status };
    await onSave({ id: bin?.id, number }, changes);
    onClose();
  });

  return (
    <Sheet
      title={bin ? formatBinTitle(bin) : 'Add a bin'}
      subtitle={clientName}
      isOpen={isOpen}
      onClose={requestClose}
      footer={
        <>
          <SubmitErrorNotice error={submitError} onRetry={submit} />
          <Button label="Save bin" size="large" loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      {!bin && <NumberField control={control} />}
      <StatusField control={control} />
      <DetailFields control={control} />
    </Sheet>
  );
}
