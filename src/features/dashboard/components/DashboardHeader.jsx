import Building2 from 'lucide-react-native/icons/building-2';
import { useProfile } from '../../../app/useProfile';
import { Badge, ScreenHeader } from '../../../design-system';
import { getHour } from '../../../lib/dates';
import { InboxButton } from '../../messages/components/InboxButton';
import { NotificationsButton } from '../../notifications/components/NotificationsButton';
import { SearchButton } from '../../search/components/SearchButton';

function getGreeting(hour) {
  if (hour < 12) return 'Good morning';
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function DashboardHeader() {
  const { user, company } = useProfile();
  const [firstName] = user.name.split(' ');
  return (
    <ScreenHeader
      large
      overline={`${getGreeting(getHour(new Date(), company.timeZone))},`}
      title={firstName}
      actions={
        <>
          <SearchButton />
          <InboxButton />
          <NotificationsButton />
        </>
      }
    >
      <Badge icon={Building2} label={company.name} tone="primary" />
    </ScreenHeader>
  );
}
