import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SignInCodeScreen } from '../features/auth/screens/SignInCodeScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { ROUTES } from './routeNames';

const Stack = createNativeStackNavigator();

export function SignInNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Screen name={ROUTES.SignIn} component={SignInScreen} />
      <Stack.Screen name={ROUTES.SignInCode} component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}
