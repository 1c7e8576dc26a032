import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { api } from '../../../api/api';
import { getTagsForEntity } from '../../../api/cacheTags';
import { useProfile } from '../../../app/useProfile';
import { ROUTES } from '../../../navigation/routeNames';
import { getNotificationTarget } from '../notificationKinds';

/** While mounted, keeps the PushService registered and opens the record of a pressed notification. */
export function PushListener() {
  const { push } = useAdapters();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { role } = useProfile().user;

  useEffect(() => {
    push.register();
    return () => {
      push.unregister();
    };
  }, [push]);

  useEffect(() => {
    function handleMessage({ notification, isPressed }) {
      if (!isPressed) {
        dispatch(api.util.invalidateTags(getTagsForEntity('notification')));
        return;
      }
      dispatch(api.endpoints.markNotificationRead.initiate({ id: notification.id }));
      const target = getNotificationTarget(notification, role);
      // Tabs are below every other screen, so reaching one must close those.
      const pop = target?.screen === ROUTES.Tabs;
      if (target) navigation.navigate(ROUTES.Main, { ...target, pop }, { pop: true });
    }

    return push.onMessage(handleMessage);
  }, [dispatch, navigation, push, role]);

  return null;
}
