import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';
import { createNetworkError, TEST_USERS } from '../../dev/inMemoryAccounts';
import { createCrewItem, SITE_POSITION, WORKDAY_TIME } from '../../dev/testing/crewRecords';
import { flushUpdates, renderApp } from '../../dev/testing/renderApp';
import { App } from '../app/App';
import { SESSION_STORAGE_KEY } from '../app/persistence';

const OTHER_MEMBER = { ...TEST_USERS.crew, id: 'user-9', email: 'other@test.example' };

function createItemOnDay(day, pictureKey) {
  const property = { address: '12 Elm St', coverPhoto: { key: pictureKey, url: '/signed' } };
  const window = { start: `${day}T15:00:00Z`, end: `${day}T17:00:00Z` };
  return createCrewItem({ id: day, property: { ...property, ...SITE_POSITION }, ...window });
}

const ITEMS = [
  createItemOnDay('2026-11-02', 'today'),
  createItemOnDay('2026-11-03', 'tomorrow'),
  createItemOnDay('2026-11-04', 'later'),
];

function failWithoutResponse() {
  throw createNetworkError();
}

async function renderCrewApp() {
  jest.setSystemTime(WORKDAY_TIME);
  const routes = {
    'GET /crew-schedule': { items: ITEMS },
    'POST /time-entries': failWithoutResponse,
  };
  const result = await renderApp(App, { role: 'crew', routes });
  result.adapters.location.getCurrentPosition.mockResolvedValue(SITE_POSITION);
  return result;
}

async function press(role, name) {
  await userEvent.press(screen.getByRole(role, { name }));
  await flushUpdates(1000);
}

async function requestSignOut() {
  await press('tab', 'More');
  await press('button', 'Sign out');
}

function confirmSignOut() {
  return press('button', 'Sign out');
}

async function restartAs({ server, adapters, restartApp }, user) {
  const session = { token: server.createSession(user).token, profile: server.getProfile(user) };
  await adapters.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  server.addRoutes({ 'POST /time-entries': {} });
  const earlierRequestCount = server.getRequests('POST /time-entries').length;
  await restartApp();
  await flushUpdates();
  return server.getRequests('POST /time-entries').length - earlierRequestCount;
}

it("stores the pictures of today's and tomorrow's jobs", async () => {
  const { adapters } = await renderCrewApp();

  expect(await adapters.files.listFiles('pictures')).toEqual([
    'pictures/today.jpg',
    'pictures/tomorrow.jpg',
  ]);
});

it("shows the next day's job after a start without a connection", async () => {
  const { server, restartApp } = await renderCrewApp();
  server.addRoutes({ 'GET .*': failWithoutResponse });
  jest.setSystemTime(new Date('2026-11-03T13:00:00Z'));

  await restartApp();
  await flushUpdates();

  expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();
  expect(screen.getByText('Last updated: Yesterday, 9:30 AM')).toBeOnTheScreen();
});

it('warns before a sign-out with pending items', async () => {
  await renderCrewApp();
  await press('button', 'Clock in');

  await requestSignOut();

  expect(screen.getByText(/1 item on this phone hasn't reached the office/)).toBeOnTheScreen();
});

it('deletes the saved schedule and its pictures at sign-out', async () => {
  const { adapters } = await renderCrewApp();
  await requestSignOut();

  await confirmSignOut();

  expect(await AsyncStorage.getItem('saved-responses')).toBeNull();
  expect(await adapters.files.listFiles('pictures')).toEqual([]);
});

it.each([
  ['the same user', TEST_USERS.crew, 1],
  ['another user', OTHER_MEMBER, 0],
])('after a sign-out, sends for %s only their own items', async (title, user, expectedCount) => {
  const environment = await renderCrewApp();
  await press('button', 'Clock in');
  await requestSignOut();
  await confirmSignOut();

  const requestCount = await restartAs(environment, user);

  expect(requestCount).toBe(expectedCount);
  expect(screen.getByText('All sent')).toBeOnTheScreen();
});
