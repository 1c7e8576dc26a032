import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { linking } from './linking';
import { NavigationRoot } from './NavigationRoot';
import { ROUTES } from './routeNames';
import { STACK_SCREEN_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator();

// Another link opens a new screen, so it never inherits the previous link's navigation state.
function getLinkId({ params }) {
  return params.token;
}

/** Screens beside Main open with or without a session. */
export function RootNavigator({ ref, MainScreen, LinkScreen }) {
  return (
    <NavigationRoot ref={ref} linking={linking}>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name={ROUTES.Main} component={MainScreen} />
        <Stack.Screen name={ROUTES.PortalLink} component={LinkScreen} getId={getLinkId} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
