import { useNavigation } from '@react-navigation/native';
import { Card, MenuRow } from '../../../design-system';
import { formatStreet } from '../../../lib/addresses';
import { formatCount } from '../../../lib/numbers';
import { ROUTES } from '../../../navigation/routeNames';
import { hasCoordinates } from '../coordinates';
import { PropertyThumbnail } from './PropertyThumbnail';

function describePhotoCount(photoCount) {
  return photoCount === 0 ? 'No photos' : formatCount(photoCount, 'photo');
}

export function PropertyRow({ property }) {
  const navigation = useNavigation();
  const pinStatus = hasCoordinates(property) ? 'On the map' : 'No map pin';
  return (
    <Card padded={false}>
      <MenuRow
        leading={<PropertyThumbnail property={property} size={56} />}
        title={formatStreet(property.address)}
        subtitle={`${describePhotoCount(property.photos.length)} · ${pinStatus}`}
        onPress={() => navigation.navigate(ROUTES.PropertyDetail, { propertyId: property.id })}
      />
    </Card>
  );
}
