import Eye from 'lucide-react-native/icons/eye';
import PenLine from 'lucide-react-native/icons/pen-line';
import { usePreviewProposalQuery } from '../../../api/api';
import { Card, EmptyView, Notice, Section } from '../../../design-system';
import { AmountFooter } from '../components/AmountFooter';
import { PortalQueryView } from '../components/PortalQueryView';
import { ProposalPage } from '../components/ProposalPage';
import { RenewalNotice } from '../components/RenewalNotice';
import { useExtras } from '../hooks/useExtras';

function ProposalPreview({ proposal, onBack, onRefresh }) {
  const { pricedProposal, selectExtra } = useExtras(proposal);
  const isUnsigned = !proposal.signature;

  return (
    <ProposalPage
      isPreview
      proposal={pricedProposal}
      onSelectExtra={isUnsigned ? selectExtra : undefined}
      onBack={onBack}
      onRefresh={onRefresh}
      intro={
        <>
          <Notice
            icon={Eye}
            title="Preview"
            message="This is what your client sees. Nothing here is saved or counts as viewed."
          />
          {isUnsigned && <RenewalNotice proposal={pricedProposal} />}
        </>
      }
      signing={
        isUnsigned && (
          <Section title="Your signature">
            <Card>
              <EmptyView
                compact
                icon={PenLine}
                message="Your client draws or types a signature here."
              />
            </Card>
          </Section>
        )
      }
      footer={
        <AmountFooter
          label="Total"
          amount={pricedProposal.total}
          action={{ label: 'Close preview', variant: 'secondary', onPress: onBack }}
        />
      }
    />
  );
}

/** The client's view of an estimate, for staff. It sends no mutation. */
export function ProposalPreviewScreen({ navigation, route }) {
  const query = usePreviewProposalQuery({ id: route.params.estimateId });
  return (
    <PortalQueryView query={query} title="Preview" onBack={navigation.goBack}>
      {(proposal, refresh) => (
        <ProposalPreview proposal={proposal} onBack={navigation.goBack} onRefresh={refresh} />
      )}
    </PortalQueryView>
  );
}
