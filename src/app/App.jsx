import { DesignSystemProvider } from '../design-system';
import { BinLinkListener } from '../features/bins/components/BinLinkListener';
import { PushListener } from '../features/notifications/components/PushListener';
import { PortalLinkScreen } from '../features/portal/screens/PortalLinkScreen';
import { ClientNavigator } from '../navigation/ClientNavigator';
import { CrewNavigator } from '../navigation/CrewNavigator';
import { RootNavigator } from '../navigation/RootNavigator';
import { SessionGate } from '../navigation/SessionGate';
import { SignInNavigator } from '../navigation/SignInNavigator';
import { StaffNavigator } from '../navigation/StaffNavigator';
import { AppProviders } from './AppProviders';

function addListeners(Navigator) {
  return function NavigatorWithListeners() {
    return (
      <>
        <Navigator />
        <PushListener />
        <BinLinkListener />
      </>
    );
  };
}

const COMPONENTS_BY_ROLE = {
  admin: addListeners(StaffNavigator),
  staff: addListeners(StaffNavigator),
  crew: addListeners(CrewNavigator),
  client: addListeners(ClientNavigator),
};

function MainScreen() {
  return <SessionGate SignInComponent={SignInNavigator} componentsByRole={COMPONENTS_BY_ROLE} />;
}

/** The phone app. `adapters` holds everything that touches the device or the network. */
export function App({ adapters, navigationRef }) {
  return (
    <AppProviders adapters={adapters} DesignProvider={DesignSystemProvider}>
      <RootNavigator ref={navigationRef} MainScreen={MainScreen} LinkScreen={PortalLinkScreen} />
    </AppProviders>
  );
}
