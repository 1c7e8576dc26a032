import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { Notice } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { isAwaitingSignature } from '../../portal/clientStatuses';

/** Shows the newest of `changeRequests` that followed `estimate.sentAt`, while it is unsigned. */
export function ChangeRequestNotice({ estimate, changeRequests: [request] }) {
  const navigation = useNavigation();
  if (!request || !isAwaitingSignature(estimate)) return null;
  if (Date.parse(request.sentAt) < Date.parse(estimate.sentAt)) return null;

  return (
    <Notice
      tone="warning"
      icon={PencilLine}
      title="The client asked for a change"
      message={`“${request.body}”`}
      action={{
        label: 'Reply',
        onPress: () => navigation.navigate(ROUTES.Thread, { clientId: estimate.client.id }),
      }}
    />
  );
}
