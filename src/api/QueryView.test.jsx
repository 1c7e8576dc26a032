import { act, screen, userEvent } from '@testing-library/react-native';
import { createNetworkError, HttpError } from '../../dev/inMemoryAccounts';
import { flushUpdates, renderScreen } from '../../dev/testing/renderApp';
import { Text } from '../design-system';
import { useGetClientQuery } from './api';
import { QueryView } from './QueryView';

const CLIENT = { id: 'client-1', name: 'Mia Chen' };

function ClientName() {
  const query = useGetClientQuery({ id: CLIENT.id });
  return <QueryView query={query}>{(client) => <Text>{client.name}</Text>}</QueryView>;
}

async function renderAndFailRefetch(error) {
  const { server } = await renderScreen(ClientName, { routes: { 'GET /clients/:id': CLIENT } });
  server.addRoutes({ 'GET /clients/:id': () => Promise.reject(error) });
  await act(async () => server.emitEvent({ type: 'client', id: CLIENT.id }));
  await flushUpdates();
}

it('loads the record on Retry', async () => {
  const getClient = jest.fn(() => CLIENT).mockRejectedValueOnce(createNetworkError());
  await renderScreen(ClientName, { routes: { 'GET /clients/:id': getClient } });

  await userEvent.press(screen.getByLabelText('Retry'));

  expect(await screen.findByText(CLIENT.name)).toBeOnTheScreen();
});

it('keeps cached data visible when a refetch gets no response', async () => {
  await renderAndFailRefetch(createNetworkError());

  expect(screen.getByText('This may be out of date')).toBeOnTheScreen();
  expect(screen.getByText(CLIENT.name)).toBeOnTheScreen();
});

it('replaces cached data when the record has been deleted', async () => {
  await renderAndFailRefetch(new HttpError(404, 'Client not found'));

  expect(screen.getByText('Client not found')).toBeOnTheScreen();
  expect(screen.queryByText(CLIENT.name)).not.toBeOnTheScreen();
});
