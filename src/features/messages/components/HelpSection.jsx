import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Wrench from 'lucide-react-native/icons/wrench';
import { useCountPortalMessagesQuery } from '../../../api/api';
import { MenuGroup, MenuRow, Section } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';

/** The client's ways to reach the company from the portal's home. */
export function HelpSection() {
  const navigation = useNavigation();
  const { data: counts } = useCountPortalMessagesQuery();
  return (
    <Section title="We're here to help">
      <MenuGroup>
        <MenuRow
          icon={MessageCircle}
          title="Message us"
          subtitle={counts?.unread ? `${counts.unread} unread` : 'Ask a question or send a photo'}
          onPress={() => navigation.navigate(ROUTES.PortalMessages)}
        />
        <MenuRow
          icon={Wrench}
          tone="warning"
          title="Report a problem"
          subtitle="Lights out, loose or on at the wrong time"
          onPress={() => navigation.navigate(ROUTES.ReportProblem)}
        />
      </MenuGroup>
    </Section>
  );
}
