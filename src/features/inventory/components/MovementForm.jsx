import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useForm, useWatch } from 'react-hook-form';
import { useGetInventoryItemQuery } from '../../../api/api';
import {
  Button,
  FormContent,
  FormSelectField,
  FormTextField,
  showToast,
  StickyFooter,
} from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { useDiscardConfirmation } from '../../../forms/useDiscardConfirmation';
import { useSubmit } from '../../../forms/useSubmit';
import { getLocationOptions } from '../stock';
import { FormItemField } from './FormItemField';

function LocationField({ control, name, label, options }) {
  const locationId = useWatch({ control, name });
  return (
    <FormSelectField
      control={control}
      name={name}
      label={label}
      options={options}
      placeholder="Choose a location"
      hint={options.find(({ value }) => value === locationId)?.description}
    />
  );
}

/**
 * The first location field starts at the oldest location, which is usually the warehouse. The
 * others start empty, unless only one other location exists.
 */
function getDefaultValues({ locationFields }, locations, { itemId = null, locationId }) {
  const [firstField, ...otherFields] = locationFields;
  const firstLocationId = locationId ?? locations[0].id;
  const otherLocations = locations.filter(({ id }) => id !== firstLocationId);
  const otherLocationId = otherLocations.length === 1 ? otherLocations[0].id : null;
  return {
    itemId,
    [firstField.name]: firstLocationId,
    ...Object.fromEntries(otherFields.map(({ name }) => [name, otherLocationId])),
    qty: '',
    note: '',
  };
}

/** `config` is an entry of MOVEMENT_FORMS, and `preset` is `{ itemId?, locationId? }`. */
export function MovementForm({ config, locations, preset }) {
  const navigation = useNavigation();
  const [recordMovement] = config.endpoint.useMutation();
  const form = useForm({
    defaultValues: getDefaultValues(config, locations, preset),
    resolver: yupResolver(config.schema),
  });
  const { control } = form;
  const itemId = useWatch({ control, name: 'itemId' });
  const { currentData: item } = useGetInventoryItemQuery(itemId ? { id: itemId } : skipToken);
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);
  const { submit, isSubmitting, submitError } = useSubmit(form, async (body) => {
    await recordMovement({ body }).unwrap();
    showToast({ tone: 'success', message: config.successMessage });
    allowLeaving();
    navigation.goBack();
  });

  return (
    <>
      <FormContent>
        <FormItemField control={control} name="itemId" label="Item" />
        {config.locationFields.map((field) => (
          <LocationField
            key={field.name}
            control={control}
            options={getLocationOptions(locations, item)}
            {...field}
          />
        ))}
        <FormTextField
          control={control}
          name="qty"
          label={config.qtyLabel}
          hint={config.qtyHint}
          suffix={item?.unit}
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="note"
          label="Note"
          optional
          placeholder={config.notePlaceholder}
        />
      </FormContent>
      <StickyFooter>
        <SubmitErrorNotice error={submitError} onRetry={submit} />
        <Button label={config.submitLabel} loading={isSubmitting} onPress={submit} />
      </StickyFooter>
    </>
  );
}
