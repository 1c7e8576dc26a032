import { useNavigation } from '@react-navigation/native';
import { Card, MenuRow } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { hasCoordinates } from '../coordinates';
import { PropertyThumbnail } from './PropertyThumbnail';

function describePhotoCount(photoCount) {
  if (photoCount === 0) return 'No photos';
  return photoCount === 1 ? '1 photo' : `${photoCount} photos`;
}

export function PropertyRow({ property }) {
  const navigation = useNavigation();
  const pinStatus = hasCoordinates(property) ? 'On the map' : 'No map pin';
  return (
    <Card padded={false}>
      <MenuRow
        leading={<PropertyThumbnail property={property} size={56} />}
        title={property.address}
        subtitle={`${describePhotoCount(property.photos.length)} · ${pinStatus}`}
        onPress={() => navigation.navigate(ROUTES.PropertyDetail, { propertyId: property.id })}
      />
    </Card>
  );
}
