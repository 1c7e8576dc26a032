import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import {
  useCreatePropertyMutation,
  useGetPropertyQuery,
  useUpdatePropertyMutation,
} from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import {
  Field,
  FormContent,
  FormSkeleton,
  Screen,
  ScreenHeader,
  showToast,
  useConfirm,
} from '../../../design-system';
import { useDiscardConfirmation } from '../../../forms/useDiscardConfirmation';
import { useSubmit } from '../../../forms/useSubmit';
import { ROUTES } from '../../../navigation/routeNames';
import { SaveFooter } from '../../clients/components/SaveFooter';
import { AddressField } from '../components/AddressField';
import { MapPinField, setFormCoordinates } from '../components/MapPinField';
import { PHOTO_LOCATION_CONFIRMATION, PhotoGallery } from '../components/PhotoGallery';
import {
  NEW_PROPERTY_VALUES,
  propertySchema,
  toPropertyBody,
  toPropertyFormValues,
} from '../schemas';

function PhotosField({ form }) {
  const confirm = useConfirm();
  const photos = useWatch({ control: form.control, name: 'photos' });

  function setPhotos(nextPhotos) {
    form.setValue('photos', nextPhotos, { shouldDirty: true });
  }

  async function addPhoto({ gps, ...photo }) {
    setPhotos([...form.getValues('photos'), photo]);
    if (gps && !form.getValues('coordinates') && (await confirm(PHOTO_LOCATION_CONFIRMATION))) {
      setFormCoordinates(form, gps);
    }
  }

  return (
    <Field label="Photos" optional>
      <PhotoGallery photos={photos} onAdd={addPhoto} onChange={setPhotos} />
    </Field>
  );
}

function PropertyForm({ clientId, property, navigation }) {
  const [createProperty] = useCreatePropertyMutation();
  const [updateProperty] = useUpdatePropertyMutation();
  const form = useForm({
    defaultValues: property ? toPropertyFormValues(property) : NEW_PROPERTY_VALUES,
    resolver: yupResolver(propertySchema),
  });
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);

  async function saveNewProperty(values) {
    const { id } = await createProperty({ body: { clientId, ...toPropertyBody(values) } }).unwrap();
    allowLeaving();
    navigation.replace(ROUTES.PropertyDetail, { propertyId: id });
  }

  async function saveChanges(values) {
    await updateProperty({ id: property.id, body: toPropertyBody(values) }).unwrap();
    showToast({ tone: 'success', message: 'Property saved' });
    allowLeaving();
    navigation.goBack();
  }

  const submission = useSubmit(form, property ? saveChanges : saveNewProperty);

  return (
    <>
      <FormContent>
        <AddressField control={form.control} />
        <PhotosField form={form} />
        <MapPinField form={form} />
      </FormContent>
      <SaveFooter
        label="Save property"
        form={form}
        submission={submission}
        latestVersion={property?.version}
      />
    </>
  );
}

export function PropertyFormScreen({ navigation, route }) {
  const { clientId, propertyId } = route.params;
  const query = useGetPropertyQuery({ id: propertyId }, { skip: !propertyId });

  return (
    <Screen>
      <ScreenHeader
        title={propertyId ? 'Edit property' : 'New property'}
        onBack={navigation.goBack}
      />
      {propertyId ? (
        <QueryView query={query} skeleton={<FormSkeleton />}>
          {(property) => <PropertyForm property={property} navigation={navigation} />}
        </QueryView>
      ) : (
        <PropertyForm clientId={clientId} navigation={navigation} />
      )}
    </Screen>
  );
}
