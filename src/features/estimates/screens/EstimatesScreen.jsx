import FileText from 'lucide-react-native/icons/file-text';
import { useGetEstimateCountsQuery } from '../../../api/api';
import { DocumentList } from '../../documents/components/DocumentList';
import { EstimateRow } from '../components/EstimateRow';
import { ESTIMATE_KIND } from '../estimateKind';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'awaiting', label: 'Awaiting' },
  { value: 'draft', label: 'Draft' },
  { value: 'approved', label: 'Approved' },
  { value: 'declined', label: 'Declined' },
];

const EMPTY = {
  icon: FileText,
  title: 'No estimates yet',
  message: 'Price a job and send it as a proposal that your client can sign.',
};

function renderEstimate({ item }) {
  return <EstimateRow estimate={item} />;
}

export function EstimatesScreen() {
  const { data: counts, refetch } = useGetEstimateCountsQuery();
  return (
    <DocumentList
      kind={ESTIMATE_KIND}
      filters={FILTERS}
      counts={counts}
      onRefreshCounts={refetch}
      empty={EMPTY}
      renderItem={renderEstimate}
    />
  );
}
