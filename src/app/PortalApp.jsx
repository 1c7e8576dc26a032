import { PhoneAppRequiredScreen } from '../features/auth/screens/PhoneAppRequiredScreen';
import { ClientNavigator } from '../navigation/ClientNavigator';
import { RootNavigator } from '../navigation/RootNavigator';
import { AppProviders } from './AppProviders';

const COMPONENTS_BY_ROLE = {
  admin: PhoneAppRequiredScreen,
  staff: PhoneAppRequiredScreen,
  crew: PhoneAppRequiredScreen,
  client: ClientNavigator,
};

/** The browser portal. It must import no staff or crew screen. */
export function PortalApp({ adapters }) {
  return (
    <AppProviders adapters={adapters}>
      <RootNavigator componentsByRole={COMPONENTS_BY_ROLE} />
    </AppProviders>
  );
}
