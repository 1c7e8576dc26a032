import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import { useProfile } from '../../../app/useProfile';
import { Avatar, MenuGroup, MenuRow, Section } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { JobRow } from '../../jobs/components/JobRow';
import { ProjectRow } from './ProjectRow';

/** A document's client, property, project and jobs. `children` are further `MenuRow`s. */
export function RelatedRecords({ document, children }) {
  const navigation = useNavigation();
  const { company } = useProfile();
  const { client, property, project, jobs } = document;

  return (
    <>
      <Section title="Details">
        <MenuGroup>
          <MenuRow
            leading={<Avatar name={client.name} size={36} />}
            title={client.name}
            subtitle={client.email ?? 'No email address'}
            onPress={() => navigation.navigate(ROUTES.ClientDetail, { clientId: client.id })}
          />
          {property && (
            <MenuRow
              icon={House}
              title={property.address}
              onPress={() =>
                navigation.navigate(ROUTES.PropertyDetail, { propertyId: property.id })
              }
            />
          )}
          {company.projectNumbersBeta && project && <ProjectRow project={project} />}
          {children}
        </MenuGroup>
      </Section>
      {jobs.length > 0 && (
        <Section title="Jobs">
          {jobs.map((job) => (
            <JobRow key={job.id} job={job} />
          ))}
        </Section>
      )}
    </>
  );
}
