import { PushListener } from '../features/notifications/components/PushListener';
import { ClientNavigator } from '../navigation/ClientNavigator';
import { CrewNavigator } from '../navigation/CrewNavigator';
import { RootNavigator } from '../navigation/RootNavigator';
import { StaffNavigator } from '../navigation/StaffNavigator';
import { AppProviders } from './AppProviders';

function addPushListener(Navigator) {
  return function NavigatorWithPush() {
    return (
      <>
        <Navigator />
        <PushListener />
      </>
    );
  };
}

const COMPONENTS_BY_ROLE = {
  admin: addPushListener(StaffNavigator),
  staff: addPushListener(StaffNavigator),
  crew: addPushListener(CrewNavigator),
  client: addPushListener(ClientNavigator),
};

/** The phone app. `adapters` holds everything that touches the device or the network. */
export function App({ adapters }) {
  return (
    <AppProviders adapters={adapters}>
      <RootNavigator componentsByRole={COMPONENTS_BY_ROLE} />
    </AppProviders>
  );
}
