import { useGetInstallationQuery, useUpdateInstallationMutation } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { CoverSkeleton, Screen, ScreenHeader } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { InstallationContent } from '../components/InstallationContent';

export function InstallationScreen({ navigation, route }) {
  const { propertyId: id, address } = route.params;
  const query = useGetInstallationQuery({ id });
  const [updateInstallation] = useUpdateInstallationMutation();

  return (
    <Screen>
      <ScreenHeader title="Installation record" subtitle={address} onBack={navigation.goBack} />
      <QueryView query={query} skeleton={<CoverSkeleton />}>
        {(installation) => (
          <InstallationContent
            installation={installation}
            onSaveDetails={(body) => updateInstallation({ id, body }).unwrap()}
            onMeasure={() => navigation.navigate(ROUTES.QuickMeasure, { propertyId: id })}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
