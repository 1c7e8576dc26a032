import { act, fireEvent, screen } from '@testing-library/react-native';
import { createNetworkError, HttpError } from '../../../../dev/inMemoryAccounts';
import { createMessage, THREAD_CLIENT } from '../../../../dev/testing/messageRecords';
import { flushUpdates, renderScreen } from '../../../../dev/testing/renderApp';
import { ThreadScreen } from './ThreadScreen';

const PICKED_PHOTO = { uri: 'file:///roof.jpg', formDataPart: { uri: 'file:///roof.jpg' } };
const SENT_MESSAGE = createMessage({ id: 'sent', isFromClient: false, body: 'Yes' });

function createPage(...items) {
  return { items, nextCursor: null };
}

function failRequest() {
  throw createNetworkError();
}

function renderThread(routes) {
  return renderScreen(ThreadScreen, {
    params: { clientId: THREAD_CLIENT.id },
    adapters: { photos: { pickPhoto: async () => PICKED_PHOTO } },
    routes: {
      'GET /clients/:id': THREAD_CLIENT,
      'GET /messages': createPage(),
      'POST /clients/:id/messages/read': null,
      ...routes,
    },
  });
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates(500);
}

async function sendText(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');
}

it('disables Send for a blank draft', async () => {
  await renderThread();

  fireEvent.changeText(screen.getByLabelText('Message'), '  ');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it("marks the client's unread messages read", async () => {
  const { server } = await renderThread({ 'GET /messages': createPage(createMessage()) });

  expect(server.getRequests('POST /clients/:id/messages/read')).toHaveLength(1);
});

it('shows a failed load as an error', async () => {
  await renderThread({
    'GET /messages': () => {
      throw new HttpError(500, 'Something went wrong');
    },
  });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('warns that a client without an email cannot read messages', async () => {
  await renderThread({ 'GET /clients/:id': { ...THREAD_CLIENT, email: null } });

  expect(screen.getByText(/until you add their email/)).toBeOnTheScreen();
});

it('keeps a failed message until Retry sends it', async () => {
  const { server } = await renderThread({ 'POST /messages': failRequest });
  await sendText('Yes');
  expect(screen.getByText(/^Not sent/)).toBeOnTheScreen();
  server.addRoutes({ 'POST /messages': SENT_MESSAGE, 'GET /messages': createPage(SENT_MESSAGE) });

  await pressButton('Retry');

  expect(screen.queryByText(/^Not sent/)).toBeNull();
  expect(screen.getAllByText('Yes')).toHaveLength(1);
});

it('retries a message with the same Idempotency-Key after a restart', async () => {
  const { server: firstServer } = await renderThread({ 'POST /messages': failRequest });
  await sendText('Yes');
  screen.unmount();
  const { server } = await renderThread({ 'POST /messages': SENT_MESSAGE });

  await pressButton('Retry');

  const [{ idempotencyKey }] = firstServer.getRequests('POST /messages');
  expect(server.getRequests('POST /messages')).toMatchObject([{ idempotencyKey }]);
});

it('does not keep a message whose Idempotency-Key the server has already used', async () => {
  await renderThread({
    'POST /messages': () => {
      throw new HttpError(409, 'This key was used.', { code: 'idempotency_reuse' });
    },
  });

  await sendText('Yes');

  expect(screen.queryByText(/^Not sent/)).toBeNull();
});

it('does not upload a photo again on Retry', async () => {
  const { server } = await renderThread({
    'POST /media': { key: 'photo-1' },
    'POST /messages': failRequest,
  });
  await pressButton('Attach');
  await pressButton('Choose a photo');
  await pressButton('Send');

  await pressButton('Retry');

  expect(server.getRequests('POST /media')).toHaveLength(1);
  expect(server.getRequests('POST /messages')[1].body.attachments).toEqual([
    { type: 'photo', refId: 'photo-1' },
  ]);
});

it('shows a message that arrives while the thread is being fetched', async () => {
  const { server } = await renderThread();
  const emitThreadEvent = () => act(() => server.emitEvent({ type: 'thread', id: 'client-1' }));
  server.addRoutes({
    'GET /messages': () => new Promise((resolve) => setTimeout(resolve, 1000, createPage())),
  });
  emitThreadEvent();
  await flushUpdates();

  server.addRoutes({ 'GET /messages': createPage(createMessage()) });
  emitThreadEvent();
  await flushUpdates(2000);

  expect(screen.getByText('Is Friday good?')).toBeOnTheScreen();
});
