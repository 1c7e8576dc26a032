import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { api } from '../../../api/api';
import { MenuGroup, MenuRow, Section, useSheetState } from '../../../design-system';
import { SyncBadge } from '../../../offline/SyncBadge';
import { useSavedQuery } from '../../../offline/useSavedQuery';
import { getDefaultLocationId, listJobUsages } from '../jobUsages';
import { formatStock } from '../stock';
import { UsageSheet } from './UsageSheet';

/** A section of the crew's job screen. A company that tracks no inventory does not see it. */
export function MaterialsSection({ job }) {
  const { currentData: crewStock, localOperations } = useSavedQuery(api.endpoints.getCrewStock);
  const sheet = useSheetState();
  if (!crewStock?.items.length || crewStock.locations.length === 0) return null;

  const usages = listJobUsages(crewStock, localOperations, job.id);
  return (
    <Section title="Materials used">
      <MenuGroup>
        {usages.map(({ id, item, location, qty, syncStatus }) => (
          <MenuRow
            key={id}
            icon={Package}
            tone="neutral"
            title={item.name}
            subtitle={`${formatStock(qty, item)} from ${location.name}`}
            trailing={<SyncBadge status={syncStatus} />}
          />
        ))}
        <MenuRow icon={Plus} title="Log materials" onPress={() => sheet.open(null)} />
      </MenuGroup>
      <UsageSheet
        key={sheet.key}
        job={job}
        crewStock={crewStock}
        defaultLocationId={getDefaultLocationId(crewStock.locations, usages)}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </Section>
  );
}
