import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createMessage,
  createNotification,
  THREAD_CLIENT,
} from '../../../dev/testing/messageRecords';
import { flushUpdates, renderApp, renderScreen } from '../../../dev/testing/renderApp';
import { App } from '../../app/App';
import { NotificationsScreen } from './screens/NotificationsScreen';

const THREAD_PAGE = { items: [createMessage()], nextCursor: null };

describe('the notification list', () => {
  function renderList(...items) {
    const routes = { 'GET /notifications': { items, nextCursor: null } };
    return renderScreen(NotificationsScreen, { routes });
  }

  async function pressNotification() {
    fireEvent.press(screen.getByRole('button', { name: /Message from/ }));
    await flushUpdates();
  }

  it.each([
    ['message', 'Thread', 'clientId'],
    ['proposal_signed', 'EstimateDetail', 'estimateId'],
    ['payment_received', 'InvoiceDetail', 'invoiceId'],
    ['schedule_changed', 'JobDetail', 'jobId'],
  ])('opens the record of %s', async (kind, name, param) => {
    const { getCurrentRoute } = await renderList(createNotification({ kind, recordId: 'record' }));

    await pressNotification();

    expect(getCurrentRoute()).toMatchObject({ name, params: { [param]: 'record' } });
  });

  it('marks the pressed notification read', async () => {
    const { server } = await renderList(createNotification());

    await pressNotification();

    expect(server.getRequests('POST /notifications/notification-1/read')).toHaveLength(1);
  });
});

describe('the push service', () => {
  function renderPushApp(role) {
    const routes = {
      'GET /notifications/notification-1': createNotification(),
      'GET /clients/client-1': THREAD_CLIENT,
      'GET /messages': THREAD_PAGE,
      'GET /portal/messages': THREAD_PAGE,
    };
    return renderApp(App, { role, routes });
  }

  async function emitLiveEvent(server) {
    act(() => server.emitEvent({ type: 'notification', id: 'notification-1' }));
    await flushUpdates();
  }

  async function emitPress(push) {
    act(() => push.emitTestMessage({ notification: createNotification(), isPressed: true }));
    await flushUpdates(1000);
  }

  it('is fed by the live socket', async () => {
    const { server, adapters } = await renderPushApp('staff');

    await emitLiveEvent(server);

    expect(adapters.push.received).toEqual([createNotification()]);
  });

  it.each(['staff', 'client'])('opens the thread of a pressed message for %s', async (role) => {
    const { adapters } = await renderPushApp(role);

    await emitPress(adapters.push);

    expect(await screen.findByText('Is Friday good?')).toBeOnTheScreen();
  });

  it('is not fed a message whose thread is on screen', async () => {
    const { server, adapters } = await renderPushApp('staff');
    await emitPress(adapters.push);

    await emitLiveEvent(server);

    expect(adapters.push.received).toEqual([]);
  });
});
