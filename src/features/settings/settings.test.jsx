import { screen, userEvent } from '@testing-library/react-native';
import { HttpError } from '../../../dev/inMemoryAccounts';
import { flushUpdates, renderScreen } from '../../../dev/testing/renderApp';
import { DeleteSignInRow } from './components/DeleteSignInRow';
import { BillingSettingsScreen } from './screens/BillingSettingsScreen';
import { MemberFormScreen } from './screens/MemberFormScreen';
import { PriceBookScreen } from './screens/PriceBookScreen';
import { SettingsScreen } from './screens/SettingsScreen';

const COMPANY = {
  name: 'Northstar Lighting',
  version: 3,
  logo: null,
  defaultTaxRate: 7,
  defaultDepositPct: 50,
  invoiceDueDays: 30,
  paymentInstructions: '',
  terms: '',
  reviewUrl: null,
  projectNumbersBeta: false,
};
const PRODUCT = {
  id: 'product-1',
  name: 'Lit garland',
  unit: 'ft',
  unitPrice: 1400,
  taxable: true,
  lightType: null,
};
const MEMBER = {
  id: 'user-9',
  name: 'Pat Lee',
  email: 'pat@test.example',
  role: 'crew',
  active: true,
};

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}

async function replaceText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

it.each([
  [false, 0],
  [true, 1],
])('with the beta %p, shows %p project types rows', async (projectNumbersBeta, expectedCount) => {
  await renderScreen(SettingsScreen, {
    routes: { 'GET /company': { ...COMPANY, projectNumbersBeta } },
  });

  await screen.findByText('Price book');

  expect(screen.queryAllByText('Project types')).toHaveLength(expectedCount);
});

it('saves the billing defaults with the loaded version', async () => {
  const { server } = await renderScreen(BillingSettingsScreen, {
    routes: { 'GET /company': COMPANY, 'PATCH /company': COMPANY },
  });

  await replaceText('Default tax rate', '8.25%');
  await pressButton('Save');

  expect(server.getRequests('PATCH /company')[0].body).toEqual({
    defaultTaxRate: 8.25,
    defaultDepositPct: 50,
    invoiceDueDays: 30,
    paymentInstructions: '',
    version: 3,
  });
});

it('keeps the input when a save is refused', async () => {
  const message = 'Someone else changed this while you were editing.';
  function refuseUpdate() {
    throw new HttpError(409, message);
  }
  await renderScreen(BillingSettingsScreen, {
    routes: { 'GET /company': COMPANY, 'PATCH /company': refuseUpdate },
  });

  await replaceText('Default tax rate', '9');
  await pressButton('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Default tax rate')).toHaveDisplayValue('9');
});

it('shows office staff a read-only form', async () => {
  await renderScreen(BillingSettingsScreen, { role: 'staff', routes: { 'GET /company': COMPANY } });

  expect(await screen.findByLabelText('Default tax rate')).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

it('shows office staff the price book without its actions', async () => {
  await renderScreen(PriceBookScreen, {
    role: 'staff',
    routes: { 'GET /products': { items: [PRODUCT], nextCursor: null } },
  });

  expect(await screen.findByText('$14.00 per ft')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Lit garland|Add product/ })).toBeNull();
});

it('does not change a role until the admin confirms', async () => {
  const { server } = await renderScreen(MemberFormScreen, { params: { member: MEMBER } });

  await userEvent.press(await screen.findByRole('radio', { name: /Admin/ }));
  await pressButton('Save');
  await pressButton('Cancel');

  expect(server.getRequests('PATCH /users/:id')).toEqual([]);
});

it('tells the last admin why their sign-in cannot be deleted', async () => {
  const message = 'Your company needs an admin. Make someone else an admin first.';
  function refuseDeletion() {
    throw new HttpError(409, message);
  }
  await renderScreen(DeleteSignInRow, { routes: { 'DELETE /users/me': refuseDeletion } });

  await pressButton('Delete my sign-in');
  await pressButton('Delete sign-in');

  expect(screen.getByText(message)).toBeOnTheScreen();
});
