import { useNavigation } from '@react-navigation/native';
import Hash from 'lucide-react-native/icons/hash';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useProfile } from '../../../app/useProfile';
import { Avatar, Card, MenuGroup, MenuRow } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { describeContact } from '../../clients/clientSummary';
import { PropertyMap } from '../../properties/components/PropertyMap';
import { hasCoordinates } from '../../properties/coordinates';

export function JobSite({ job: { client, property, project }, isOffice }) {
  const navigation = useNavigation();
  const { company } = useProfile();

  function openClient() {
    navigation.navigate(ROUTES.ClientDetail, { clientId: client.id });
  }

  function openProperty() {
    navigation.navigate(ROUTES.PropertyDetail, { propertyId: property.id });
  }

  return (
    <>
      <MenuGroup>
        <MenuRow
          leading={<Avatar name={client.name} size={36} />}
          title={client.name}
          subtitle={describeContact(client)}
          onPress={isOffice ? openClient : undefined}
        />
        {property && (
          <MenuRow
            icon={MapPin}
            title={property.address}
            onPress={isOffice ? openProperty : undefined}
          />
        )}
        {company.projectNumbersBeta && project && (
          <MenuRow icon={Hash} title={`Project #${project.number}`} />
        )}
      </MenuGroup>
      {property && hasCoordinates(property) && (
        <Card padded={false}>
          <PropertyMap property={property} />
        </Card>
      )}
    </>
  );
}
