import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { linking } from './linking';
import { NavigationRoot } from './NavigationRoot';
import { ROUTES } from './routeNames';
import { SessionGate } from './SessionGate';

const Stack = createNativeStackNavigator();

/** Screens beside Main open with or without a session. */
export function RootNavigator({ componentsByRole }) {
  return (
    <NavigationRoot linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={ROUTES.Main}>
          {() => <SessionGate componentsByRole={componentsByRole} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationRoot>
  );
}
