import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { api } from '../../../api/api';
import { useFullList } from '../../../api/useFullList';
import { ErrorView, ListSkeleton, MenuGroup, MenuRow, Section } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { BinRow } from './BinRow';

function BinList({ propertyId }) {
  const navigation = useNavigation();
  const query = useFullList(api.endpoints.listStorageBins, { propertyId });
  const bins = query.currentData?.items;

  if (!bins && query.isError) {
    return <ErrorView compact error={query.error} onRetry={query.refetch} />;
  }
  if (!bins) return <ListSkeleton rowCount={1} />;
  return (
    <MenuGroup>
      {bins.map((bin) => (
        <BinRow
          key={bin.id}
          bin={bin}
          onPress={() => navigation.navigate(ROUTES.StorageBin, { binId: bin.id })}
        />
      ))}
      <MenuRow
        icon={Plus}
        title="Add a bin"
        subtitle={bins.length === 0 && 'Track where these lights are stored'}
        onPress={() => navigation.navigate(ROUTES.StorageBinForm, { propertyId })}
      />
    </MenuGroup>
  );
}

export function PropertyBins({ propertyId }) {
  return (
    <Section title="Storage bins">
      <BinList propertyId={propertyId} />
    </Section>
  );
}

/** A section of the office's job screen. */
export function JobBins({ job }) {
  return job.propertyId ? <PropertyBins propertyId={job.propertyId} /> : null;
}
