import {
  createInMemoryAccounts,
  createNetworkError,
  createTimeoutError,
  HttpError,
} from '../../dev/inMemoryAccounts';
import { createApiClient } from './apiClient';

const PAYMENT_REQUEST = { url: '/payments', method: 'POST', body: { amount: 20000 } };

function createClient(failure) {
  const server = createInMemoryAccounts();
  server.addRoutes({ 'POST /payments': () => (failure ? Promise.reject(failure) : {}) });
  const onUnauthorized = jest.fn();
  const client = createApiClient({
    server: server.adapter,
    getToken: () => 'token',
    onUnauthorized,
  });
  const countIdempotencyKeys = () =>
    new Set(server.getRequests('POST /payments').map((request) => request.idempotencyKey)).size;
  return { ...client, onUnauthorized, countIdempotencyKeys };
}

describe('errors', () => {
  it("reports the server's code, message and fields", async () => {
    const details = { code: 'overpayment', fields: { amount: 'Amount exceeds balance' } };
    const { sendRequest } = createClient(new HttpError(422, 'Amount exceeds balance', details));

    const { error } = await sendRequest(PAYMENT_REQUEST);

    expect(error).toEqual({ status: 422, message: 'Amount exceeds balance', ...details });
  });

  it('reports a network error as offline', async () => {
    const { error } = await createClient(createNetworkError()).sendRequest(PAYMENT_REQUEST);

    expect(error).toEqual({ status: null, code: 'offline', message: "You're offline", fields: {} });
  });

  it('reports a timeout', async () => {
    const { error } = await createClient(createTimeoutError()).sendRequest(PAYMENT_REQUEST);

    expect(error.code).toBe('timeout');
  });

  it('reports the token that a 401 rejected', async () => {
    const { sendRequest, onUnauthorized } = createClient(new HttpError(401, 'Sign in again'));

    await sendRequest(PAYMENT_REQUEST);

    expect(onUnauthorized).toHaveBeenCalledWith('token');
  });
});

describe('Idempotency-Key', () => {
  it.each([
    ['is reused after a timeout', createTimeoutError(), 1],
    ['is reused after a gateway error', new HttpError(504, 'Gateway timeout'), 1],
    ['is replaced after a refusal', new HttpError(422, 'Amount exceeds balance'), 2],
    ['is replaced after a success', undefined, 2],
  ])('%s', async (name, failure, expectedKeyCount) => {
    const { sendRequest, countIdempotencyKeys } = createClient(failure);

    await sendRequest(PAYMENT_REQUEST);
    await sendRequest(PAYMENT_REQUEST);

    expect(countIdempotencyKeys()).toBe(expectedKeyCount);
  });

  it('is replaced when the body changes after a timeout', async () => {
    const { sendRequest, countIdempotencyKeys } = createClient(createTimeoutError());

    await sendRequest(PAYMENT_REQUEST);
    await sendRequest({ ...PAYMENT_REQUEST, body: { amount: 30000 } });

    expect(countIdempotencyKeys()).toBe(2);
  });

  it('is reused when the same file is uploaded again after a timeout', async () => {
    const { sendRequest, countIdempotencyKeys } = createClient(createTimeoutError());
    const file = { uri: 'file:///check.jpg' };

    await sendRequest({ ...PAYMENT_REQUEST, body: new FormData(), file });
    await sendRequest({ ...PAYMENT_REQUEST, body: new FormData(), file });

    expect(countIdempotencyKeys()).toBe(1);
  });

  it('is replaced when another file is uploaded after a timeout', async () => {
    const { sendRequest, countIdempotencyKeys } = createClient(createTimeoutError());

    await sendRequest({ ...PAYMENT_REQUEST, body: new FormData(), file: { uri: 'file:///1.jpg' } });
    await sendRequest({ ...PAYMENT_REQUEST, body: new FormData(), file: { uri: 'file:///2.jpg' } });

    expect(countIdempotencyKeys()).toBe(2);
  });
});
