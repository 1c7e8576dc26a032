import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { QueryView } from '../../../api/QueryView';
import { CoverSkeleton, EmptyView, Screen, ScreenHeader } from '../../../design-system';
import { useQueue } from '../../../offline/QueueProvider';
import { InstallationContent } from '../components/InstallationContent';
import { useCrewInstallations } from '../hooks/useCrewInstallations';

export function CrewInstallationScreen({ navigation, route }) {
  const { job } = route.params;
  const query = useCrewInstallations();
  const { enqueue } = useQueue();

  function saveDetails(changes) {
    return enqueue('editInstallation', { job, payload: { propertyId: job.propertyId, changes } });
  }

  function renderRecord(installations) {
    const installation = installations.find(({ propertyId }) => propertyId === job.propertyId);
    if (!installation) {
      return (
        <EmptyView
          icon={ClipboardList}
          title="This record isn't on your phone"
          message="Records download with your schedule, for the jobs assigned to you."
          action={{ label: 'Retry', onPress: query.refetch }}
        />
      );
    }
    return (
      <InstallationContent
        installation={installation}
        onSaveDetails={saveDetails}
        onRefresh={query.refetch}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Installation record"
        subtitle={job.property.address}
        onBack={navigation.goBack}
      />
      <QueryView query={query} skeleton={<CoverSkeleton />}>
        {renderRecord}
      </QueryView>
    </Screen>
  );
}
