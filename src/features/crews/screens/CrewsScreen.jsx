import Truck from 'lucide-react-native/icons/truck';
import { api } from '../../../api/api';
import { ROUTES } from '../../../navigation/routeNames';
import { SettingsListPage } from '../../settings/components/SettingsListPage';
import { CrewTile } from '../components/CrewMarks';
import { formatMemberCount, formatWorkHours } from '../crewSummary';

const EMPTY = {
  icon: Truck,
  title: 'No crews yet',
  message: 'Group the people who ride together. Jobs and routes belong to a crew.',
};

function getRowProps(crew) {
  return {
    title: crew.name,
    subtitle: formatMemberCount(crew),
    note: formatWorkHours(crew),
    leading: <CrewTile crew={crew} />,
  };
}

export function CrewsScreen() {
  return (
    <SettingsListPage
      title="Crews"
      description="Each crew has its own hours, and its routes start and end at its own spot."
      endpoint={api.endpoints.listCrews}
      getRowProps={getRowProps}
      empty={EMPTY}
      addLabel="Add a crew"
      formRoute={ROUTES.CrewForm}
      paramName="crew"
    />
  );
}
