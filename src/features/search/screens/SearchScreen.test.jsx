import { screen, userEvent } from '@testing-library/react-native';
import { HttpError } from '../../../../dev/inMemoryAccounts';
import { flushUpdates, renderScreen } from '../../../../dev/testing/renderApp';
import { SearchScreen } from './SearchScreen';

const NO_RESULTS = {
  estimates: [],
  invoices: [],
  projects: [],
  bins: [],
  clients: [],
  hasMoreClients: false,
};
const CLIENT = { id: 'client-1', name: 'Mia Chen', status: 'active', properties: [] };

async function renderSearch(response) {
  const environment = await renderScreen(SearchScreen, { routes: { 'GET /search': response } });
  await userEvent.type(await screen.findByRole('searchbox'), '12');
  // The first flush ends the debounce, and the second delivers the response.
  await flushUpdates(500);
  await flushUpdates();
  return environment;
}

it('sends one request for a burst of typing', async () => {
  const { server } = await renderSearch(NO_RESULTS);

  expect(server.getRequests('GET /search').map(({ query }) => query.text)).toEqual(['12']);
});

it('shows only the groups that have results', async () => {
  await renderSearch({ ...NO_RESULTS, clients: [CLIENT] });

  expect(screen.getByRole('heading', { name: 'Clients' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Invoices' })).toBeNull();
});

it("opens a project's client", async () => {
  const project = { id: 'project-1', number: 12, client: CLIENT, projectType: null };
  const { getCurrentRoute } = await renderSearch({ ...NO_RESULTS, projects: [project] });

  await userEvent.press(screen.getByText('Project #12'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'ClientDetail',
    params: { clientId: CLIENT.id },
  });
});

it('says when nothing matches', async () => {
  await renderSearch(NO_RESULTS);

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

it("shows the server's message when the search fails", async () => {
  await renderSearch(() => {
    throw new HttpError(500, 'The search failed.');
  });

  expect(screen.getByText('The search failed.')).toBeOnTheScreen();
});
