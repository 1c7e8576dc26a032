import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../navigation/routeNames';
import { useCrewInstallations } from '../hooks/useCrewInstallations';
import { InstallationSummary } from './InstallationSummary';

/** A section of the crew's job screen. */
export function InstallationSection({ job }) {
  const navigation = useNavigation();
  const { currentData: installations } = useCrewInstallations();
  if (!job.property) return null;
  return (
    <InstallationSummary
      installation={installations?.find(({ propertyId }) => propertyId === job.propertyId)}
      onOpen={() => navigation.navigate(ROUTES.CrewInstallation, { job })}
    />
  );
}
