import FileText from 'lucide-react-native/icons/file-text';
import { api } from '../../../api/api';
import { useTimeZone } from '../../../app/useProfile';
import { formatDate } from '../../../lib/dates';
import { ROUTES } from '../../../navigation/routeNames';
import { DocumentRow } from '../../documents/components/DocumentRow';
import { getProposalStatus } from '../clientStatuses';
import { DocumentList } from '../components/DocumentList';

const EMPTY = {
  icon: FileText,
  title: 'No proposals yet',
  message: 'When we send you one, you can review and sign it here.',
};

export function PortalProposalsScreen({ navigation }) {
  const timeZone = useTimeZone();
  return (
    <DocumentList
      title="Proposals"
      endpoint={api.endpoints.listPortalEstimates}
      empty={EMPTY}
      renderDocument={(proposal) => (
        <DocumentRow
          document={proposal}
          noun="Proposal"
          showsClient={false}
          status={getProposalStatus(proposal)}
          caption={formatDate(proposal.sentAt, timeZone)}
          onPress={() => navigation.navigate(ROUTES.PortalProposal, { estimateId: proposal.id })}
        />
      )}
    />
  );
}
