import { lazy } from 'react';
import { PhoneAppRequiredScreen } from '../features/auth/screens/PhoneAppRequiredScreen';
import { SessionGate } from '../navigation/SessionGate';

const LazySignInNavigator = lazy(async () => ({
  default: (await import('../navigation/SignInNavigator')).SignInNavigator,
}));
const LazyClientNavigator = lazy(async () => ({
  default: (await import('../navigation/ClientNavigator')).ClientNavigator,
}));

const COMPONENTS_BY_ROLE = {
  admin: PhoneAppRequiredScreen,
  staff: PhoneAppRequiredScreen,
  crew: PhoneAppRequiredScreen,
  client: LazyClientNavigator,
};

export function PortalMainScreen() {
  return (
    <SessionGate SignInComponent={LazySignInNavigator} componentsByRole={COMPONENTS_BY_ROLE} />
  );
}
