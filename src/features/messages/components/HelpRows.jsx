import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Wrench from 'lucide-react-native/icons/wrench';
import { useCountPortalMessagesQuery } from '../../../api/api';
import { MenuRow } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';

export function MessageUsRow() {
  const navigation = useNavigation();
  const { data: counts } = useCountPortalMessagesQuery();
  return (
    <MenuRow
      icon={MessageCircle}
      title="Message us"
      subtitle={counts?.unread ? `${counts.unread} unread` : 'Ask a question or send a photo'}
      onPress={() => navigation.navigate(ROUTES.PortalMessages)}
    />
  );
}

export function ReportProblemRow() {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon={Wrench}
      tone="warning"
      title="Report a problem"
      subtitle="Lights out or hanging loose"
      onPress={() => navigation.navigate(ROUTES.ReportProblem)}
    />
  );
}
