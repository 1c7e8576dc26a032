import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { TabBar } from '../design-system';
import { ROUTES } from './routeNames';
import { STACK_SCREEN_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function TabNavigator({ initialTabName, tabs }) {
  return (
    <Tab.Navigator
      initialRouteName={initialTabName}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabs.map(({ name, component, title, icon: Icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title, tabBarIcon: ({ color, size }) => <Icon color={color} size={size} /> }}
        />
      ))}
    </Tab.Navigator>
  );
}

/**
 * A role's tabs, with its other screens stacked above them. Screens draw their own headers.
 *
 * @param {object} props
 * @param {{ name, component, title, icon }[]} props.tabs
 * @param {string} [props.initialTabName] The tab that opens after sign-in; by default the first.
 * @param {{ name, component, options? }[]} props.routes
 */
export function RoleNavigator({ tabs, routes, initialTabName }) {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name={ROUTES.Tabs}>
        {() => <TabNavigator tabs={tabs} initialTabName={initialTabName} />}
      </Stack.Screen>
      {routes.map(({ name, component, options }) => (
        <Stack.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Stack.Navigator>
  );
}
