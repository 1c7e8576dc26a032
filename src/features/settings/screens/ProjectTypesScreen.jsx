import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import { api } from '../../../api/api';
import { formatPercent } from '../../../lib/numbers';
import { ROUTES } from '../../../navigation/routeNames';
import { SettingsListPage } from '../components/SettingsListPage';

const EMPTY = {
  icon: FolderKanban,
  title: 'No project types yet',
  message: 'Add types such as Residential or Commercial, each with its own tax rate.',
};

function getRowProps({ name, taxRate }) {
  const subtitle = taxRate === null ? 'Default tax rate' : `${formatPercent(taxRate)} tax`;
  return { title: name, subtitle, icon: FolderKanban };
}

export function ProjectTypesScreen() {
  return (
    <SettingsListPage
      title="Project types"
      description="A new estimate or invoice starts with its project type's tax rate."
      endpoint={api.endpoints.listProjectTypes}
      getRowProps={getRowProps}
      empty={EMPTY}
      addLabel="Add project type"
      formRoute={ROUTES.ProjectTypeForm}
      paramName="projectType"
    />
  );
}
