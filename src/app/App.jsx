import { ClientNavigator } from '../navigation/ClientNavigator';
import { CrewNavigator } from '../navigation/CrewNavigator';
import { RootNavigator } from '../navigation/RootNavigator';
import { StaffNavigator } from '../navigation/StaffNavigator';
import { AppProviders } from './AppProviders';

const COMPONENTS_BY_ROLE = {
  admin: StaffNavigator,
  staff: StaffNavigator,
  crew: CrewNavigator,
  client: ClientNavigator,
};

/** The phone app. `adapters` holds everything that touches the device or the network. */
export function App({ adapters }) {
  return (
    <AppProviders adapters={adapters}>
      <RootNavigator componentsByRole={COMPONENTS_BY_ROLE} />
    </AppProviders>
  );
}
