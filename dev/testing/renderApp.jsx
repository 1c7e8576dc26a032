import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';
import { AppProviders } from '../../src/app/AppProviders';
import { SESSION_STORAGE_KEY } from '../../src/app/persistence';
import { DesignSystemProvider, Text } from '../../src/design-system';
import { NavigationRoot } from '../../src/navigation/NavigationRoot';
import { ROUTES } from '../../src/navigation/routeNames';
import { createInMemoryAccounts, TEST_USERS } from '../inMemoryAccounts';
import { createFakePushService } from '../standIns/pushService';
import { createInMemoryFiles } from './inMemoryFiles';

const Stack = createNativeStackNavigator();
const PREVIOUS_ROUTE = 'Previous';
const TESTED_ROUTE = 'Tested';

// RTK Query batches store notifications and expires its cache with timers, which would otherwise
// fire outside `act` and after the test has ended.
beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

function createTestAdapters(server, storedItems) {
  const items = new Map(storedItems);
  return {
    server: server.adapter,
    secureStorage: {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => items.set(key, value),
      removeItem: async (key) => items.delete(key),
    },
    documents: { pickSpreadsheet: jest.fn(async () => null) },
    files: createInMemoryFiles(),
    photos: { pickPhoto: jest.fn(async () => null), pickVideo: jest.fn(async () => null) },
    location: { getCurrentPosition: jest.fn(), openSettings: jest.fn() },
    share: { shareLink: jest.fn(async () => 'shared'), shareFile: jest.fn(async () => 'shared') },
    haptics: { trigger: jest.fn() },
    browser: { openPage: jest.fn() },
    pdf: {
      downloadFile: jest.fn(async (file) => file),
      shareFile: jest.fn(async () => undefined),
      Viewer: View,
    },
    push: createFakePushService(),
    splash: { hide: jest.fn() },
    Map: View,
    DatePicker: View,
    VideoPlayer: View,
  };
}

/**
 * @param {object} options
 * @param {string | null} [options.role] The role that starts signed in; null starts signed out.
 * @param {object} [options.routes] Responses by route, such as `{ 'GET /clients/:id': client }`.
 * @param {object} [options.adapters] Adapters that replace the defaults.
 * @param {object} [options.company] Fields that replace the test company's.
 * @param {object[]} [options.users] The accounts that exist.
 */
function createEnvironment({
  role = 'admin',
  routes = {},
  adapters,
  company,
  users = Object.values(TEST_USERS),
}) {
  const server = createInMemoryAccounts({ users, company });
  server.addRoutes(routes);

  const storedItems = [];
  if (role) {
    const user = users.find((candidate) => candidate.role === role);
    const session = { token: server.createSession(user).token, profile: server.getProfile(user) };
    storedItems.push([SESSION_STORAGE_KEY, JSON.stringify(session)]);
  }
  return { server, adapters: { ...createTestAdapters(server, storedItems), ...adapters } };
}

/** Lets pending requests finish and their results render. */
export async function flushUpdates(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts `App` or `PortalApp`. Resolves to `{ server, adapters, restartApp }`. */
export async function renderApp(AppComponent, options = {}) {
  const environment = createEnvironment(options);
  let view;

  async function startApp() {
    view?.unmount();
    view = render(<AppComponent adapters={environment.adapters} />);
    await flushUpdates();
  }

  await startApp();
  return { ...environment, restartApp: startApp };
}

function RouteName({ route }) {
  return <Text>{`Route: ${route.name}`}</Text>;
}

/**
 * Mounts one screen with route `params`, above a route named "Previous". Every other route renders
 * only its name. Resolves to `{ server, adapters, getCurrentRoute }`.
 */
export async function renderScreen(ScreenComponent, { params, ...options } = {}) {
  const environment = createEnvironment(options);
  const navigationRef = { current: null };
  const initialState = {
    index: 1,
    routes: [{ name: PREVIOUS_ROUTE }, { name: TESTED_ROUTE, params }],
  };

  render(
    <AppProviders adapters={environment.adapters} DesignProvider={DesignSystemProvider}>
      <NavigationRoot ref={navigationRef} initialState={initialState}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name={TESTED_ROUTE} component={ScreenComponent} />
          {[PREVIOUS_ROUTE, ...Object.values(ROUTES)].map((name) => (
            <Stack.Screen key={name} name={name} component={RouteName} />
          ))}
        </Stack.Navigator>
      </NavigationRoot>
    </AppProviders>,
  );
  await flushUpdates();
  return { ...environment, getCurrentRoute: () => navigationRef.current.getCurrentRoute() };
}
