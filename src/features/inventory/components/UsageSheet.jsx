import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { Button, FormSelectField, FormTextField, Sheet } from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { useCloseConfirmation } from '../../../forms/useCloseConfirmation';
import { useSubmit } from '../../../forms/useSubmit';
import { useQueue } from '../../../offline/QueueProvider';
import { singleLocationSchema } from '../schemas';
import { getLocationOptions } from '../stock';

const MAX_UNSEARCHABLE_ITEM_COUNT = 8;

/** Works from the saved `crewStock`, so it needs no connection. */
export function UsageSheet({
  job,
  crewStock: { items, locations },
  defaultLocationId,
  isOpen,
  onClose,
}) {
  const { enqueue } = useQueue();
  const form = useForm({
    defaultValues: { itemId: null, locationId: defaultLocationId, qty: '' },
    resolver: yupResolver(singleLocationSchema),
  });
  const { control } = form;
  const [itemId, locationId] = useWatch({ control, name: ['itemId', 'locationId'] });
  const item = items.find(({ id }) => id === itemId);
  const location = locations.find(({ id }) => id === locationId);
  const requestClose = useCloseConfirmation(form, onClose);
  const { submit, isSubmitting, submitError } = useSubmit(form, async ({ qty }) => {
    const payload = {
      item: { id: itemId, name: item?.name, unit: item?.unit },
      location: { id: locationId, name: location?.name },
      qty,
    };
    await enqueue('logUsage', { job, payload });
    onClose();
  });

  return (
    <Sheet
      title="Log materials"
      subtitle={job.client.name}
      isOpen={isOpen}
      onClose={requestClose}
      footer={
        <>
          <SubmitErrorNotice error={submitError} onRetry={submit} />
          <Button label="Save" size="large" loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormSelectField
        control={control}
        name="itemId"
        label="Item"
        placeholder="Choose an item"
        options={items.map(({ id, name, sku }) => ({ value: id, label: name, description: sku }))}
        searchable={items.length > MAX_UNSEARCHABLE_ITEM_COUNT}
      />
      <FormSelectField
        control={control}
        name="locationId"
        label="Taken from"
        options={getLocationOptions(locations, item)}
      />
      <FormTextField
        control={control}
        name="qty"
        label="Quantity used"
        suffix={item?.unit}
        inputMode="numeric"
      />
    </Sheet>
  );
}
