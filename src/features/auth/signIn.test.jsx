import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createTimeoutError, TEST_USERS } from '../../../dev/inMemoryAccounts';
import { flushUpdates, renderApp } from '../../../dev/testing/renderApp';
import { App } from '../../app/App';
import { PortalApp } from '../../app/PortalApp';

const { admin } = TEST_USERS;
const SECOND_ACCOUNT = { ...admin, id: 'user-9', company: { name: 'Glow Brothers' } };

async function requestCode(email) {
  await userEvent.paste(screen.getByLabelText('Email'), email);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function enterCode(code) {
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
}

it('signs in with the emailed code', async () => {
  const { server } = await renderApp(App, { role: null });

  await requestCode(' Admin@Test.example ');
  await enterCode(server.getCode(admin.email));

  expect(await screen.findByLabelText('More')).toBeOnTheScreen();
});

it('shows "No account found" for an unknown address', async () => {
  await renderApp(App, { role: null });

  await requestCode('nobody@test.example');

  expect(await screen.findByText('No account found')).toBeOnTheScreen();
});

it('offers Retry after a timeout', async () => {
  const handleRequest = jest.fn().mockRejectedValueOnce(createTimeoutError());
  await renderApp(App, { role: null, routes: { 'POST /auth/request': handleRequest } });
  await requestCode(admin.email);

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

it("shows the server's message for a wrong code", async () => {
  await renderApp(App, { role: null });
  await requestCode(admin.email);

  await enterCode('000000');

  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
});

it('sends a new code after the resend delay', async () => {
  const { server } = await renderApp(App, { role: null });
  await requestCode(admin.email);
  await flushUpdates(31_000);

  await userEvent.press(screen.getByRole('button', { name: 'Resend code' }));

  expect(server.getRequests('POST /auth/request')).toHaveLength(2);
});

it('keeps the typed address after "Change email"', async () => {
  await renderApp(App, { role: null });
  await requestCode(admin.email);

  await userEvent.press(await screen.findByRole('button', { name: 'Change email' }));

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(admin.email);
});

it('continues as the chosen account when the address has several', async () => {
  const { server } = await renderApp(App, { role: null, users: [admin, SECOND_ACCOUNT] });
  await requestCode(admin.email);
  await enterCode(server.getCode(admin.email));

  await userEvent.press(await screen.findByText('Glow Brothers'));

  expect(await screen.findByLabelText('More')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/switch')[0].body).toEqual({ userId: SECOND_ACCOUNT.id });
});

it('directs staff in the browser portal to the phone app', async () => {
  await renderApp(PortalApp, { role: 'staff' });

  expect(screen.getByText('Use the phone app')).toBeOnTheScreen();
});
