import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useProfile } from '../../../app/useProfile';
import { ROUTES } from '../../../navigation/routeNames';

const SCREENS_BY_ROLE = {
  admin: ROUTES.PropertyDetail,
  staff: ROUTES.PropertyDetail,
  crew: ROUTES.CrewBinLink,
};

/** Opens the property of a scanned label. Its id waits in the Main route's params until sign-in. */
export function BinLinkListener() {
  const navigation = useNavigation();
  const propertyId = useRoute().params?.binPropertyId;
  const screen = SCREENS_BY_ROLE[useProfile().user.role];

  useEffect(() => {
    if (!propertyId || !screen) return;
    // This replaces the params, so the same label can be scanned again.
    navigation.navigate(ROUTES.Main, { screen, params: { propertyId }, initial: false });
  }, [navigation, propertyId, screen]);

  return null;
}
