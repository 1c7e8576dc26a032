import { act } from '@testing-library/react-native';
import { flushUpdates, renderScreen } from '../../dev/testing/renderApp';
import { api, useCheckBookingQuery, useGetClientQuery, useGetInvoiceQuery } from '../api/api';
import { usePagedQuery } from '../api/usePagedQuery';

const EMPTY_PAGE = { items: [], nextCursor: null };
const ROUTES = {
  'GET /clients/:id': { id: 'client-1' },
  'GET /invoices/:id': { id: 'invoice-1', clientId: 'client-1' },
  'GET /estimates': EMPTY_PAGE,
  'GET /payments': EMPTY_PAGE,
  'GET /jobs/warnings': { warnings: [] },
};

function SubscribedQueries() {
  useGetClientQuery({ id: 'client-1' });
  useGetInvoiceQuery({ id: 'invoice-1' });
  useCheckBookingQuery({ clientId: 'client-1' });
  usePagedQuery(api.endpoints.listEstimates, { clientId: 'client-1' });
  usePagedQuery(api.endpoints.listPayments);
  return null;
}

/** Returns each route once for every time that `events` make the app request it again. */
async function listRefetchedRoutes(...events) {
  const { server } = await renderScreen(SubscribedQueries, { routes: ROUTES });
  await act(async () => events.forEach(server.emitEvent));
  await flushUpdates();
  return Object.keys(ROUTES).flatMap((route) =>
    server
      .getRequests(route)
      .slice(1)
      .map(() => route),
  );
}

it("refetches only company-wide queries after another client's payment", async () => {
  const routes = await listRefetchedRoutes({ type: 'payment', id: 'p-1', clientId: 'client-2' });

  expect(routes).toEqual(['GET /payments', 'GET /jobs/warnings']);
});

it("refetches a client's queries after their payment", async () => {
  const routes = await listRefetchedRoutes({ type: 'payment', id: 'p-1', clientId: 'client-1' });

  expect(routes).toEqual(Object.keys(ROUTES));
});

it('refetches only company-wide queries when another client is edited', async () => {
  const routes = await listRefetchedRoutes({ type: 'client', id: 'client-2' });

  expect(routes).toEqual(['GET /payments', 'GET /jobs/warnings']);
});

it('refetches every dependent query after an event that names no client', async () => {
  const routes = await listRefetchedRoutes({ type: 'projectType', id: 'type-1' });

  expect(routes).toEqual(['GET /invoices/:id', 'GET /estimates']);
});

it('refetches once for the events of one transaction', async () => {
  const routes = await listRefetchedRoutes(
    { type: 'payment', id: 'p-1', clientId: 'client-1' },
    { type: 'invoice', id: 'invoice-1', clientId: 'client-1' },
  );

  expect(routes).toEqual(Object.keys(ROUTES));
});

describe('while a query is running', () => {
  /** Emits a payment event while the first request for the invoice has no response. */
  async function emitEventDuringRequest() {
    let resolveResponse;
    const pendingResponse = new Promise((resolve) => {
      resolveResponse = resolve;
    });
    const routes = { ...ROUTES, 'GET /invoices/:id': () => pendingResponse };
    const { server } = await renderScreen(SubscribedQueries, { routes });
    await act(async () => server.emitEvent({ type: 'payment', id: 'p-1', clientId: 'client-1' }));
    await flushUpdates();
    return { server, sendResponse: () => resolveResponse(ROUTES['GET /invoices/:id']) };
  }

  it('refetches the other queries without waiting for it', async () => {
    const { server } = await emitEventDuringRequest();

    expect(server.getRequests('GET /payments')).toHaveLength(2);
  });

  it('refetches it after its response, which may predate the event', async () => {
    const { server, sendResponse } = await emitEventDuringRequest();

    sendResponse();
    await flushUpdates();

    expect(server.getRequests('GET /invoices/:id')).toHaveLength(2);
  });
});
