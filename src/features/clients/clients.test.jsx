import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createNetworkError, HttpError } from '../../../dev/inMemoryAccounts';
import { flushUpdates, renderScreen } from '../../../dev/testing/renderApp';
import { ClientPickerSheet } from './components/ClientPickerSheet';
import { PropertyPickerSheet } from './components/PropertyPickerSheet';
import { ClientDetailScreen } from './screens/ClientDetailScreen';
import { ClientFormScreen } from './screens/ClientFormScreen';
import { ClientsScreen } from './screens/ClientsScreen';

const EMPTY_PAGE = { items: [], nextCursor: null };
const CLIENT = {
  id: 'client-1',
  version: 1,
  name: 'Dana Whitfield',
  phone: '(555) 010-0199',
  email: null,
  notes: '',
  status: 'active',
  properties: [],
};

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates(500);
}

describe('ClientsScreen', () => {
  it('does not say "No clients yet" when every client is inactive', async () => {
    await renderScreen(ClientsScreen, {
      routes: { 'GET /clients': EMPTY_PAGE, 'GET /clients/counts': { active: 0, inactive: 2 } },
    });

    expect(screen.getByText('No active clients')).toBeOnTheScreen();
  });

  it('shows the offline state when the list cannot load', async () => {
    function throwNetworkError() {
      throw createNetworkError();
    }
    await renderScreen(ClientsScreen, {
      routes: { 'GET /clients': throwNetworkError, 'GET /clients/counts': throwNetworkError },
    });

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });
});

describe('ClientDetailScreen', () => {
  function renderDetail() {
    return renderScreen(ClientDetailScreen, {
      params: { clientId: CLIENT.id },
      routes: {
        'GET /clients/:id': CLIENT,
        'DELETE /clients/:id': () => null,
        'GET /properties': EMPTY_PAGE,
        'GET /invoices/counts': { unpaid: 1, overdue: 0, paid: 0, outstandingBalance: 25680 },
      },
    });
  }

  it('shows the outstanding balance', async () => {
    await renderDetail();
    expect(await screen.findByText('$256.80')).toBeOnTheScreen();
  });

  it('dials the phone number without punctuation', async () => {
    await renderDetail();
    await pressButton('Call');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:5550100199');
  });

  it('disables Email for a client without an email address', async () => {
    await renderDetail();
    expect(screen.getByRole('button', { name: 'Email' })).toBeDisabled();
  });

  it('returns to the previous screen after a deletion', async () => {
    const { getCurrentRoute } = await renderDetail();

    await pressButton('More actions');
    await pressButton('Delete client');
    await pressButton('Delete');

    expect(getCurrentRoute().name).toBe('Previous');
  });
});

describe('ClientFormScreen', () => {
  it("resends the user's input with the latest version after a conflict", async () => {
    let storedVersion = 1;
    const { server } = await renderScreen(ClientFormScreen, {
      params: { clientId: CLIENT.id },
      routes: {
        'GET /clients/:id': () => ({ ...CLIENT, version: storedVersion }),
        'PATCH /clients/:id': ({ body }) => {
          if (body.version === storedVersion) return CLIENT;
          throw new HttpError(409, 'Someone else changed this.', { code: 'version_conflict' });
        },
      },
    });
    storedVersion = 2;

    await userEvent.paste(screen.getByLabelText(/^Name/), 'Dana Reyes');
    await pressButton('Save client');
    await pressButton('Replace their changes with mine');

    expect(server.getRequests('PATCH /clients/:id').map(({ body }) => body)).toMatchObject([
      { name: 'Dana Reyes', version: 1 },
      { name: 'Dana Reyes', version: 2 },
    ]);
  });
});

describe('pickers', () => {
  async function renderPicker(Picker, routes) {
    const onSelect = jest.fn();
    const { server } = await renderScreen(
      () => <Picker isOpen clientId={CLIENT.id} onClose={jest.fn()} onSelect={onSelect} />,
      { routes },
    );
    return { server, onSelect };
  }

  it('requests only active clients', async () => {
    const { server } = await renderPicker(ClientPickerSheet, { 'GET /clients': EMPTY_PAGE });
    expect(server.getRequests('GET /clients')[0].query.status).toBe('active');
  });

  it('selects a client from the second page', async () => {
    const secondClient = { ...CLIENT, id: 'client-2', name: 'Theo Okafor' };
    const { onSelect } = await renderPicker(ClientPickerSheet, {
      'GET /clients': ({ query }) =>
        query.cursor
          ? { items: [secondClient], nextCursor: null }
          : { items: [CLIENT], nextCursor: 'page-2' },
    });

    await pressButton('Show more');
    await pressButton(/Theo Okafor/);

    expect(onSelect).toHaveBeenCalledWith(secondClient);
  });

  it('selects a client that is created in the sheet', async () => {
    const { onSelect } = await renderPicker(ClientPickerSheet, {
      'GET /clients': EMPTY_PAGE,
      'POST /clients': CLIENT,
    });

    await pressButton('New client');
    await userEvent.paste(screen.getByLabelText(/^Name/), CLIENT.name);
    await pressButton('Save client');

    expect(onSelect).toHaveBeenCalledWith(CLIENT);
  });

  it('selects a property that is created in the sheet', async () => {
    const { onSelect } = await renderPicker(PropertyPickerSheet, {
      'GET /properties': EMPTY_PAGE,
      'POST /properties': ({ body }) => body,
    });

    await pressButton('New property');
    await userEvent.paste(screen.getByLabelText(/^Address/), ' 12 Elm St ');
    await pressButton('Save property');

    expect(onSelect).toHaveBeenCalledWith({ clientId: CLIENT.id, address: '12 Elm St' });
  });
});
