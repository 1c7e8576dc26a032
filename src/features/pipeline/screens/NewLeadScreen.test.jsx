import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { flushUpdates, renderScreen } from '../../../../dev/testing/renderApp';
import { NewLeadScreen } from './NewLeadScreen';

const CONTACT_ERROR = 'Enter a phone number or an email address';
const DUPLICATE = {
  client: { id: 'client-1', name: 'Mia Chen', phone: null, email: null, properties: [] },
  matchedFields: ['name'],
  openOpportunityId: 'opportunity-1',
};

async function pressButton(name) {
  await userEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

async function submitLead({ email = 'mia@example.com', duplicates = [] } = {}) {
  const view = await renderScreen(NewLeadScreen, {
    routes: { 'GET /leads/duplicates': duplicates, 'POST /leads': { id: 'opportunity-2' } },
  });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Mia Chen');
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressButton('Save lead');
  return view;
}

it('opens the saved lead when there is no duplicate', async () => {
  const { getCurrentRoute } = await submitLead();

  expect(getCurrentRoute().params).toEqual({ opportunityId: 'opportunity-2' });
});

it('requires a phone number or an email address', async () => {
  await submitLead({ email: '' });

  expect(screen.getByText(CONTACT_ERROR)).toBeOnTheScreen();
});

it('clears the contact error when an email address is typed', async () => {
  await submitLead({ email: '' });

  fireEvent.changeText(screen.getByLabelText('Email'), 'mia@example.com');
  await flushUpdates();

  expect(screen.queryByText(CONTACT_ERROR)).toBeNull();
});

it.each([
  ['Add lead to this client', 'client-1'],
  ['No, add a new client', null],
])('saves a likely duplicate once after "%s"', async (buttonName, clientId) => {
  const { server } = await submitLead({ duplicates: [DUPLICATE] });

  await pressButton(buttonName);

  expect(server.getRequests('POST /leads')).toMatchObject([{ body: { clientId } }]);
});

it("opens a duplicate's current lead", async () => {
  const { getCurrentRoute } = await submitLead({ duplicates: [DUPLICATE] });

  await pressButton('Open their current lead');

  expect(getCurrentRoute().params).toEqual({ opportunityId: 'opportunity-1' });
});
