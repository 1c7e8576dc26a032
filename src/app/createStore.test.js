import { createInMemoryAccounts, TEST_USERS } from '../../dev/inMemoryAccounts';
import { api } from '../api/api';
import { createStore } from './createStore';
import { selectToken, sessionExpired, signedIn } from './sessionSlice';
import { signOut, switchAccount } from './sessionThunks';

const { admin } = TEST_USERS;
const SECOND_ACCOUNT = { ...admin, id: 'user-9' };

async function createStoreWithCachedDashboard() {
  const server = createInMemoryAccounts({ users: [admin, SECOND_ACCOUNT] });
  server.addRoutes({ 'GET /dashboard': { outstandingBalance: 50000 }, 'POST /clients': {} });
  const secureStorage = { setItem: jest.fn(), removeItem: jest.fn() };
  const store = createStore({ server: server.adapter, secureStorage });
  store.dispatch(signedIn(server.createSession(admin).token));
  await store.dispatch(api.endpoints.getDashboard.initiate());
  return { server, store };
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ['sign-out', signOut()],
  ['an account switch', switchAccount(SECOND_ACCOUNT.id)],
])('clears cached data at %s', async (name, thunk) => {
  const { store } = await createStoreWithCachedDashboard();

  await store.dispatch(thunk);

  expect(store.getState().api.queries).toEqual({});
});

it("ignores a late rejection of the previous account's token", async () => {
  const { store } = await createStoreWithCachedDashboard();
  await store.dispatch(switchAccount(SECOND_ACCOUNT.id));

  store.dispatch(sessionExpired('token-1'));

  expect(selectToken(store.getState())).toBe('token-2');
});

it('refetches dependent queries after a mutation', async () => {
  const { server, store } = await createStoreWithCachedDashboard();

  await store.dispatch(api.endpoints.createClient.initiate({ body: { name: 'Mia Chen' } }));
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getRequests('GET /dashboard')).toHaveLength(2);
});
