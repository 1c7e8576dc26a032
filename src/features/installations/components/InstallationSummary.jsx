import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Zap from 'lucide-react-native/icons/zap';
import { MenuRow, Section } from '../../../design-system';
import { formatQuantity } from '../../../lib/numbers';
import { SiteDetailsCard } from './SiteDetailsCard';

function describeCutList(cutList) {
  if (!cutList) return 'Site details, cut list and past photos';
  const totals = `${formatQuantity(cutList.bulbCount)} bulbs · ${formatQuantity(cutList.watts)} W`;
  return cutList.loadWarnings.length > 0 ? `${totals} · Split the load` : totals;
}

/** `installation` is undefined until it has loaded; the row then opens the record's own states. */
export function InstallationSummary({ installation, onOpen }) {
  const { details = {}, cutList } = installation ?? {};
  const hasLoadWarning = cutList?.loadWarnings.length > 0;
  return (
    <Section title="On site">
      <SiteDetailsCard details={details}>
        <MenuRow
          icon={hasLoadWarning ? Zap : ClipboardList}
          tone={hasLoadWarning ? 'warning' : 'primary'}
          title="Installation record"
          subtitle={describeCutList(cutList)}
          onPress={onOpen}
        />
      </SiteDetailsCard>
    </Section>
  );
}
