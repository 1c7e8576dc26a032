import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { LinkContext } from '../LinkContext';

/** Returns `goBack`, or undefined on a link's first screen when only sign-in lies beneath it. */
export function useBackAction() {
  const navigation = useNavigation();
  const route = useRoute();
  const link = useContext(LinkContext);
  const isFirstScreen = useNavigationState((state) => state.routes[0].key === route.key);
  return isFirstScreen && !link?.isSignedIn ? undefined : navigation.goBack;
}
