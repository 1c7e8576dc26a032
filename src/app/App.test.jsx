import NetInfo from '@react-native-community/netinfo';
import { act, screen, userEvent } from '@testing-library/react-native';
import { createNetworkError } from '../../dev/inMemoryAccounts';
import { flushUpdates, renderApp, renderScreen } from '../../dev/testing/renderApp';
import { App } from './App';

const OFFLINE_ROUTES = {
  'GET /auth/me': () => Promise.reject(createNetworkError()),
  'POST /auth/sign-out': () => Promise.reject(createNetworkError()),
};

async function signOut() {
  await userEvent.press(screen.getByLabelText('More'));
  await userEvent.press(screen.getByText('Sign out'));
  await userEvent.press(await screen.findByLabelText('Sign out'));
  await flushUpdates();
}

it('hides the splash screen after restoring the session', async () => {
  const { adapters } = await renderApp(App);

  expect(adapters.splash.hide).toHaveBeenCalledTimes(1);
});

it('stays signed in after an offline cold start', async () => {
  await renderApp(App, { routes: OFFLINE_ROUTES });

  expect(screen.getByLabelText('More')).toBeOnTheScreen();
});

it('ends the session when a request gets 401', async () => {
  const { server, restartApp } = await renderApp(App);

  server.revokeSessions();
  await restartApp();

  expect(screen.getByText('Your session ended. Sign in again.')).toBeOnTheScreen();
});

it('ends the session when the socket closes with 4401', async () => {
  const { server } = await renderApp(App);

  await act(async () => server.closeSockets(4401));

  expect(await screen.findByText('Your session ended. Sign in again.')).toBeOnTheScreen();
});

it('revokes the token at sign-out', async () => {
  const { server } = await renderApp(App);

  await signOut();

  expect(server.getRequests('POST /auth/sign-out')).toMatchObject([{ token: 'token-1' }]);
});

it('stays signed out after an offline sign-out and a restart', async () => {
  const { restartApp } = await renderApp(App, { routes: OFFLINE_ROUTES });

  await signOut();
  await restartApp();

  expect(screen.getByLabelText('Send code')).toBeOnTheScreen();
});

it('keeps the appearance after a restart', async () => {
  const { restartApp } = await renderApp(App);
  await userEvent.press(screen.getByLabelText('More'));
  await userEvent.press(screen.getByText('Appearance'));
  await userEvent.press(await screen.findByText('Dark'));

  await restartApp();
  await userEvent.press(screen.getByLabelText('More'));

  expect(screen.getByText('Dark')).toBeOnTheScreen();
});

it('shows a banner while offline', async () => {
  const onlineState = NetInfo.useNetInfo();
  NetInfo.useNetInfo.mockReturnValue({ isConnected: false });

  await renderScreen(() => null);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  NetInfo.useNetInfo.mockReturnValue(onlineState);
});

it('shows an error screen when a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);

  await renderScreen(() => {
    throw new Error('Render failed');
  });

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
});
