import { act, screen, userEvent } from '@testing-library/react-native';
import { flushUpdates, renderScreen } from '../../dev/testing/renderApp';
import { Button, Text } from '../design-system';
import { api } from './api';
import { usePagedQuery } from './usePagedQuery';

const PAGE_SIZE = 2;

function ClientNames() {
  const { items, onEndReached } = usePagedQuery(api.endpoints.listClients);
  return (
    <>
      <Text>{items.map((client) => client.name).join(', ')}</Text>
      <Button label="Load more" onPress={onEndReached} />
    </>
  );
}

function createKeysetRoutes(sortedNames) {
  return {
    'GET /clients': ({ query: { cursor = '' } }) => {
      const remainingNames = sortedNames.filter((name) => name > cursor);
      const names = remainingNames.slice(0, PAGE_SIZE);
      const nextCursor = remainingNames.length > PAGE_SIZE ? names.at(-1) : null;
      return { items: names.map((name) => ({ name })), nextCursor };
    },
  };
}

async function loadMore() {
  await userEvent.press(screen.getByLabelText('Load more'));
  await flushUpdates();
}

it('appends the next page', async () => {
  await renderScreen(ClientNames, { routes: createKeysetRoutes(['Ann', 'Bob', 'Cy']) });

  await loadMore();

  expect(screen.getByText('Ann, Bob, Cy')).toBeOnTheScreen();
});

it('sends no request after the last page', async () => {
  const { server } = await renderScreen(ClientNames, { routes: createKeysetRoutes(['Ann']) });

  await loadMore();

  expect(server.getRequests('GET /clients')).toHaveLength(1);
});

it('neither skips nor repeats rows when a live event reports an insertion', async () => {
  const { server } = await renderScreen(ClientNames, {
    routes: createKeysetRoutes(['Bob', 'Cy', 'Di']),
  });
  await loadMore();

  server.addRoutes(createKeysetRoutes(['Ann', 'Bob', 'Cy', 'Di']));
  await act(async () => server.emitEvent({ type: 'client', id: 'client-9' }));

  expect(await screen.findByText('Ann, Bob, Cy, Di')).toBeOnTheScreen();
});
