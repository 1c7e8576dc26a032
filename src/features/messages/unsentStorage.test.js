import AsyncStorage from '@react-native-async-storage/async-storage';
import { createInMemoryAccounts } from '../../../dev/inMemoryAccounts';
import { createStore } from '../../app/createStore';
import { accountSwitched, sessionRestored, signedOut } from '../../app/sessionSlice';
import {
  draftChanged,
  draftSubmitted,
  outgoingRemoved,
  selectDraft,
  selectOutbox,
} from './messagesSlice';

const clientId = 'client-1';
const body = 'See you at 9';

async function startApp(userId = 'user-1') {
  const secureStorage = { setItem: jest.fn(), removeItem: jest.fn() };
  const store = createStore({ server: createInMemoryAccounts().adapter, secureStorage });
  store.dispatch(sessionRestored({ token: 'token-1', profile: { user: { id: userId } } }));
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

/** Types a draft in a new app instance, and then dispatches `actions`. */
async function typeDraft(...actions) {
  const store = await startApp();
  for (const action of [draftChanged({ clientId, body }), ...actions]) store.dispatch(action);
  await jest.advanceTimersByTimeAsync(0);
}

async function restoreState(userId) {
  return (await startApp(userId)).getState();
}

beforeEach(() => {
  jest.useFakeTimers();
  return AsyncStorage.clear();
});

it('restores a draft after a restart', async () => {
  await typeDraft();

  expect(selectDraft(await restoreState(), clientId).body).toBe(body);
});

it("does not restore another account's draft", async () => {
  await typeDraft();

  expect(selectDraft(await restoreState('user-2'), clientId).body).toBe('');
});

it("keeps an account's draft after a switch to another account", async () => {
  await typeDraft(accountSwitched('token-2'));

  expect(selectDraft(await restoreState(), clientId).body).toBe(body);
});

it('deletes drafts at sign-out', async () => {
  await typeDraft(signedOut());

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('restores an unconfirmed message as failed', async () => {
  await typeDraft(draftSubmitted({ id: 'entry-1', clientId }));

  expect(selectOutbox(await restoreState())).toMatchObject([
    { body, error: { message: 'The app was closed.' } },
  ]);
});

it('does not restore a message that was sent', async () => {
  await typeDraft(draftSubmitted({ id: 'entry-1', clientId }), outgoingRemoved('entry-1'));

  expect(selectOutbox(await restoreState())).toEqual([]);
});

it("restores a phone's picked photo but not a browser's", async () => {
  const phonePhoto = { type: 'photo', file: { formDataPart: { uri: 'file:///house.jpg' } } };
  const browserPhoto = { type: 'photo', file: { formDataPart: new Blob() } };

  await typeDraft(draftChanged({ clientId, attachments: [phonePhoto, browserPhoto] }));

  expect(selectDraft(await restoreState(), clientId).attachments).toEqual([phonePhoto]);
});
