import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import { useGetCompanyQuery, useUpdateCompanyMutation } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { showErrorToast } from '../../../api/showErrorToast';
import {
  MenuGroup,
  MenuRow,
  ScrollContent,
  ScrollListSkeleton,
  Switch,
  Text,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { ReadOnlyNotice } from '../components/ReadOnlyNotice';
import { SettingsPage } from '../components/SettingsPage';
import { useIsAdmin } from '../hooks/useIsAdmin';

export function BetaSettingsScreen({ navigation }) {
  const query = useGetCompanyQuery();
  const [updateCompany, { isLoading: isSaving }] = useUpdateCompanyMutation();
  const isAdmin = useIsAdmin();

  function saveFlags(body) {
    updateCompany({ body }).unwrap().catch(showErrorToast);
  }

  return (
    <SettingsPage title="Beta features">
      <QueryView query={query} skeleton={<ScrollListSkeleton rowCount={1} />}>
        {({ projectNumbersBeta }) => (
          <ScrollContent>
            <ReadOnlyNotice />
            <Text color="textSecondary">
              Try features early. They apply to your whole company, and turning one off deletes
              nothing.
            </Text>
            <MenuGroup>
              <Switch
                inset
                label="Project numbers"
                description="Number each project on its estimates, invoices and jobs, and set tax by project type."
                value={projectNumbersBeta}
                disabled={!isAdmin || isSaving}
                onValueChange={(isOn) => saveFlags({ projectNumbersBeta: isOn })}
              />
              {projectNumbersBeta && (
                <MenuRow
                  title="Project types"
                  icon={FolderKanban}
                  onPress={() => navigation.navigate(ROUTES.ProjectTypes)}
                />
              )}
            </MenuGroup>
          </ScrollContent>
        )}
      </QueryView>
    </SettingsPage>
  );
}
