import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';
import {
  api,
  useCountNotificationsQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
} from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useProfile } from '../../../app/useProfile';
import { ChipGroup, IconButton, PagedList, Screen, ScreenHeader } from '../../../design-system';
import { NotificationRow } from '../components/NotificationRow';
import { getNotificationTarget } from '../notificationKinds';
import { ALL_READ, READ_FILTERS } from '../readFilters';

const OFFICE_EMPTY_MESSAGE = 'Messages, signatures, payments and schedule changes appear here.';
const CREW_EMPTY_MESSAGE = 'Changes to your schedule appear here.';

export function NotificationsScreen({ navigation }) {
  const { role } = useProfile().user;
  const [filter, setFilter] = useState('all');
  const unread = filter === 'unread';
  const notifications = usePagedQuery(api.endpoints.listNotifications, { unread });
  const { data: counts } = useCountNotificationsQuery();
  const [markRead] = useMarkNotificationReadMutation();
  const [markAllRead] = useMarkAllNotificationsReadMutation();

  function openNotification(notification) {
    if (!notification.readAt) markRead({ id: notification.id });
    const target = getNotificationTarget(notification, role);
    if (target) navigation.navigate(target.screen, target.params);
  }

  return (
    <Screen>
      <ScreenHeader
        large
        title="Notifications"
        count={counts?.unread}
        onBack={navigation.goBack}
        actions={
          counts?.unread > 0 && (
            <IconButton
              icon={CheckCheck}
              label="Mark all as read"
              onPress={() => markAllRead().unwrap().catch(showErrorToast)}
            />
          )
        }
      >
        <ChipGroup label="Show" options={READ_FILTERS} value={filter} onChange={setFilter} />
      </ScreenHeader>
      <PagedList
        {...notifications}
        isFiltered={unread}
        noResults={ALL_READ}
        empty={{
          icon: Bell,
          title: 'No notifications yet',
          message: role === 'crew' ? CREW_EMPTY_MESSAGE : OFFICE_EMPTY_MESSAGE,
        }}
        renderItem={({ item }) => (
          <NotificationRow notification={item} onPress={() => openNotification(item)} />
        )}
      />
    </Screen>
  );
}
