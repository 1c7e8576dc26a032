import { useGetPortalEstimateQuery } from '../../../api/api';
import { isAwaitingSignature } from '../clientStatuses';
import { ApprovedProposal } from '../components/ApprovedProposal';
import { ClosedProposal } from '../components/ClosedProposal';
import { PortalQueryView } from '../components/PortalQueryView';
import { UnsignedProposal } from '../components/UnsignedProposal';
import { useBackAction } from '../hooks/useBackAction';
import { useDocumentTitle } from '../hooks/useDocumentTitle';

function ProposalContent(props) {
  const { proposal } = props;
  useDocumentTitle(`Proposal #${proposal.number} · ${proposal.company.name}`);

  if (isAwaitingSignature(proposal)) return <UnsignedProposal {...props} />;
  if (proposal.status === 'declined' || proposal.supersededByEstimateId)
    return <ClosedProposal {...props} />;
  return <ApprovedProposal {...props} />;
}

export function PortalProposalScreen({ route }) {
  const query = useGetPortalEstimateQuery({ id: route.params.estimateId });
  const goBack = useBackAction();
  return (
    <PortalQueryView query={query} title="Proposal" onBack={goBack}>
      {(proposal, refresh) => (
        <ProposalContent proposal={proposal} onBack={goBack} onRefresh={refresh} />
      )}
    </PortalQueryView>
  );
}
