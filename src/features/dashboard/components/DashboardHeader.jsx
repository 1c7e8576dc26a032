import { useProfile } from '../../../app/useProfile';
import { ScreenHeader } from '../../../design-system';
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
      title={`${getGreeting(getHour(new Date(), company.timeZone))}, ${firstName}`}
      subtitle={company.name}
      titleLineCount={2}
      actions={
        <>
          <SearchButton />
          <InboxButton />
          <NotificationsButton />
        </>
      }
    />
  );
}
