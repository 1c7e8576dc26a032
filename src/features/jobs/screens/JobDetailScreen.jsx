import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hash from 'lucide-react-native/icons/hash';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useGetJobQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { useRefreshWithTags } from '../../../api/useRefreshWithTags';
import { useProfile } from '../../../app/useProfile';
import {
  Avatar,
  Card,
  MenuGroup,
  MenuRow,
  Screen,
  ScreenHeader,
  ScrollContent,
  StickyFooter,
} from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { ROUTES } from '../../../navigation/routeNames';
import { describeContact } from '../../clients/clientSummary';
import { CoverPhoto } from '../../properties/components/CoverPhoto';
import { PropertyMap } from '../../properties/components/PropertyMap';
import { hasCoordinates } from '../../properties/coordinates';
import { JobBadges } from '../components/JobBadges';
import { JobDocuments } from '../components/JobDocuments';
import { JobSiteActions } from '../components/JobSiteActions';
import { formatTimeWindow } from '../jobTimes';

function JobContent({ job, navigation, onRefresh }) {
  const { user, company } = useProfile();
  const { timeZone, projectNumbersBeta } = company;
  const { client, property, project, start } = job;
  const isOffice = user.role !== 'crew';

  function openClient() {
    navigation.navigate(ROUTES.ClientDetail, { clientId: client.id });
  }

  function openProperty() {
    navigation.navigate(ROUTES.PropertyDetail, { propertyId: property.id });
  }

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <CoverPhoto property={property} />
        <JobBadges job={job} />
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
          <MenuRow
            icon={CalendarDays}
            title={start ? formatDate(start, timeZone, 'EEEE, MMM d, yyyy') : 'No date yet'}
            subtitle={start && formatTimeWindow(job, timeZone)}
          />
          {projectNumbersBeta && project && (
            <MenuRow icon={Hash} title={`Project #${project.number}`} />
          )}
        </MenuGroup>
        {property && hasCoordinates(property) && (
          <Card padded={false}>
            <PropertyMap property={property} />
          </Card>
        )}
        {isOffice && <JobDocuments job={job} />}
      </ScrollContent>
      <StickyFooter>
        <JobSiteActions job={job} />
      </StickyFooter>
    </>
  );
}

export function JobDetailScreen({ navigation, route }) {
  const query = useGetJobQuery({ id: route.params.jobId });
  const refreshQueries = useRefreshWithTags(query, ['estimates', 'invoices']);

  return (
    <Screen>
      <ScreenHeader title="Job" onBack={navigation.goBack} />
      <QueryView query={query}>
        {(job) => <JobContent job={job} navigation={navigation} onRefresh={refreshQueries} />}
      </QueryView>
    </Screen>
  );
}
