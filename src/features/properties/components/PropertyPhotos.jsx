import { useNavigation } from '@react-navigation/native';
import { useAddPropertyPhotoMutation, useUpdatePropertyMutation } from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import { useConfirm } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { hasCoordinates } from '../coordinates';
import { PHOTO_LOCATION_CONFIRMATION, PhotoGallery } from './PhotoGallery';

/** The gallery of a saved property. Each change is saved at once. */
export function PropertyPhotos({ property }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [addPropertyPhoto] = useAddPropertyPhotoMutation();
  const [updateProperty] = useUpdatePropertyMutation();
  const { id, version } = property;

  async function saveChanges(body) {
    const { error } = await updateProperty({ id, body });
    if (error) showErrorToast(error);
  }

  async function addPhoto({ key, gps }) {
    const { data: savedProperty, error } = await addPropertyPhoto({ id, body: { key } });
    if (error) {
      showErrorToast(error);
    } else if (
      gps &&
      !hasCoordinates(savedProperty) &&
      (await confirm(PHOTO_LOCATION_CONFIRMATION))
    ) {
      await saveChanges(gps);
    }
  }

  return (
    <PhotoGallery
      photos={property.photos}
      onAdd={addPhoto}
      onChange={(photos) => saveChanges({ version, photoKeys: photos.map((photo) => photo.key) })}
      onDesign={({ key }) =>
        navigation.navigate(ROUTES.DesignStudio, { propertyId: id, photoKey: key })
      }
      onMeasure={({ key }) =>
        navigation.navigate(ROUTES.QuickMeasure, { propertyId: id, photoKey: key })
      }
    />
  );
}
