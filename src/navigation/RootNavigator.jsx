import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PortalLinkScreen } from '../features/portal/screens/PortalLinkScreen';
import { linking } from './linking';
import { NavigationRoot } from './NavigationRoot';
import { ROUTES } from './routeNames';
import { SessionGate } from './SessionGate';

const Stack = createNativeStackNavigator();

// Another link opens a new screen, so it never inherits the previous link's navigation state.
function getLinkId({ params }) {
  return params.token;
}

/** Screens beside Main open with or without a session. */
export function RootNavigator({ componentsByRole }) {
  return (
    <NavigationRoot linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={ROUTES.Main}>
          {() => <SessionGate componentsByRole={componentsByRole} />}
        </Stack.Screen>
        <Stack.Screen name={ROUTES.PortalLink} component={PortalLinkScreen} getId={getLinkId} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
