import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { Notice } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { LinkContext } from '../LinkContext';
import { ProposalPage } from './ProposalPage';

function SupersededNotice({ estimateId }) {
  const navigation = useNavigation();
  const link = useContext(LinkContext);
  // A link's token opens only its own proposal.
  const action = link
    ? {
        label: link.isSignedIn ? 'Go to your account' : 'Sign in to see it',
        onPress: link.openMain,
      }
    : {
        label: 'See the current proposal',
        onPress: () => navigation.push(ROUTES.PortalProposal, { estimateId }),
      };
  return (
    <Notice
      title="This proposal was replaced"
      message="You have since signed a newer one."
      action={action}
    />
  );
}

/** A declined or superseded proposal. Other props go to ProposalPage. */
export function ClosedProposal({ proposal, ...pageProps }) {
  const intro = proposal.supersededByEstimateId ? (
    <SupersededNotice estimateId={proposal.supersededByEstimateId} />
  ) : (
    <Notice
      title="You declined this proposal"
      message={`Changed your mind? Ask ${proposal.company.name} to send it again.`}
    />
  );
  return <ProposalPage proposal={proposal} intro={intro} {...pageProps} />;
}
