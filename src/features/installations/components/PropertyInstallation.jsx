import { useNavigation } from '@react-navigation/native';
import { useGetInstallationQuery } from '../../../api/api';
import { ROUTES } from '../../../navigation/routeNames';
import { InstallationSummary } from './InstallationSummary';

export function PropertyInstallation({ property: { id, address } }) {
  const navigation = useNavigation();
  const { currentData: installation } = useGetInstallationQuery({ id });
  return (
    <InstallationSummary
      installation={installation}
      onOpen={() => navigation.navigate(ROUTES.Installation, { propertyId: id, address })}
    />
  );
}
