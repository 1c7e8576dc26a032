import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Truck from 'lucide-react-native/icons/truck';
import { api } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useTimeZone } from '../../../app/useProfile';
import { Card, InlineList, MenuRow, Section } from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { ROUTES } from '../../../navigation/routeNames';
import { BIN_CONDITIONS, BIN_STATUSES } from '../describeBin';

const EMPTY = {
  icon: Truck,
  title: 'No trips yet',
  message: 'Crews take this bin out and put it back from their job screen.',
};

function MovementRow({ movement: { status, condition, recordedAt, user, jobId } }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const titleParts = [BIN_STATUSES[status].movementLabel, BIN_CONDITIONS[condition]?.label];
  return (
    <Card padded={false}>
      <MenuRow
        icon={status === 'out' ? Truck : ArchiveRestore}
        tone={BIN_STATUSES[status].tone}
        title={titleParts.filter(Boolean).join(' · ')}
        subtitle={`${formatDate(recordedAt, timeZone)} · ${user.name}`}
        onPress={() => navigation.navigate(ROUTES.JobDetail, { jobId })}
      />
    </Card>
  );
}

export function BinHistory({ binId }) {
  const movements = usePagedQuery(api.endpoints.listBinMovements, { id: binId });
  return (
    <Section title="Crew history">
      <InlineList
        {...movements}
        empty={EMPTY}
        renderItem={(movement) => <MovementRow movement={movement} />}
      />
    </Section>
  );
}
