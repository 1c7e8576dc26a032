import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import { View } from 'react-native';
import { showErrorToast } from '../../../api/showErrorToast';
import {
  Button,
  createThemedStyles,
  MenuGroup,
  MenuRow,
  Section,
  useSheetState,
} from '../../../design-system';
import { useQueue } from '../../../offline/QueueProvider';
import { useCrewInstallations } from '../../installations/hooks/useCrewInstallations';
import { formatBinTitle } from '../describeBin';
import { BinRow } from './BinRow';
import { MoveBinSheet } from './MoveBinSheet';

/** A section of the crew's job screen. It works from saved data, so it needs no connection. */
export function CrewBinsSection({ job }) {
  const styles = useStyles();
  const { enqueue } = useQueue();
  const sheet = useSheetState();
  const { currentData: installations } = useCrewInstallations();
  const bins = installations?.find(({ propertyId }) => propertyId === job.propertyId)?.bins;
  if (!bins) return null;

  function moveBin({ id: binId = null, number }, changes) {
    const payload = { propertyId: job.propertyId, binId, number, changes };
    return enqueue('moveBin', { job, payload });
  }

  function getNextAction(bin) {
    if (job.type === 'install' && bin.status === 'stored') {
      const takeOut = () => moveBin(bin, { status: 'out' }).catch(showErrorToast);
      return { label: 'Take out', icon: Truck, onPress: takeOut };
    }
    if (job.type === 'takedown' && bin.status === 'out') {
      const putBack = () => sheet.open({ bin, status: 'stored' });
      return { label: 'Put back', icon: ArchiveRestore, onPress: putBack };
    }
    return null;
  }

  function renderBin(bin) {
    const action = getNextAction(bin);
    return (
      <View key={bin.number}>
        <BinRow bin={bin} onPress={() => sheet.open({ bin, status: bin.status })} />
        {action && (
          <Button
            {...action}
            aria-label={`${action.label} ${formatBinTitle(bin)}`}
            variant="secondary"
            size="large"
            style={styles.action}
          />
        )}
      </View>
    );
  }

  return (
    <Section title="Storage bins">
      <MenuGroup>
        {bins.map(renderBin)}
        <MenuRow
          icon={Plus}
          title="Add a bin"
          onPress={() => sheet.open({ status: job.type === 'takedown' ? 'stored' : 'out' })}
        />
      </MenuGroup>
      <MoveBinSheet
        key={sheet.key}
        {...sheet.subject}
        clientName={job.client.name}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onSave={moveBin}
      />
    </Section>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  action: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
}));
