import axios from 'axios';
import { v4 as generateUuid } from 'uuid';
import { isTransientError, toApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

function createAuthorizationHeader(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/**
 * Creates the HTTP client behind RTK Query. `sendRequest` resolves to `{ data }` or `{ error }`.
 *
 * @param {object} options
 * @param {object} options.server The `server` adapter.
 * @param {() => string | null} options.getToken Returns the current bearer token.
 * @param {(token: string) => void} [options.onUnauthorized] Called when the server rejects that token.
 */
export function createApiClient({ server, getToken, onUnauthorized }) {
  const httpClient = axios.create({
    baseURL: server.baseUrl,
    adapter: server.httpAdapter,
    // FastAPI reads arrays as `status=a&status=b`.
    paramsSerializer: { indexes: null },
  });

  // Idempotency keys of the POSTs whose outcome is unknown, by request fingerprint. An identical
  // retry reuses its key, so the server applies it at most once.
  const unsettledKeys = new Map();
  // FormData cannot be compared, so an upload is identified by the object in `request.file`.
  const unsettledUploadKeys = new WeakMap();

  async function sendHttpRequest(
    { url, method = 'GET', params, body, onUploadProgress, timeoutMs },
    { token, headers, signal },
  ) {
    try {
      const response = await httpClient.request({
        url,
        method,
        params,
        data: body,
        headers: { ...headers, ...createAuthorizationHeader(token) },
        timeout: timeoutMs ?? (body instanceof FormData ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
        signal,
        onUploadProgress,
      });
      return { data: response.data };
    } catch (error) {
      if (!axios.isAxiosError(error)) throw error;
      return { error: toApiError(error) };
    }
  }

  async function sendWithKey(request, options, keys, identity) {
    if (!keys.has(identity)) keys.set(identity, generateUuid());
    const headers = { ...options.headers, 'Idempotency-Key': keys.get(identity) };

    const result = await sendHttpRequest(request, { ...options, headers });
    if (!result.error || !isTransientError(result.error)) keys.delete(identity);
    return result;
  }

  function sendPost(request, options) {
    if (request.idempotencyKey) {
      const headers = { 'Idempotency-Key': request.idempotencyKey };
      return sendHttpRequest(request, { ...options, headers });
    }
    if (request.body instanceof FormData) {
      const uploadOptions = { ...options, headers: { 'Content-Type': 'multipart/form-data' } };
      return sendWithKey(request, uploadOptions, unsettledUploadKeys, request.file ?? request.body);
    }
    return sendWithKey(request, options, unsettledKeys, JSON.stringify([options.token, request]));
  }

  async function sendRequest(request, signal) {
    const token = getToken();
    const send = request.method === 'POST' ? sendPost : sendHttpRequest;
    const result = await send(request, { token, signal });

    if (result.error?.status === 401 && token) onUnauthorized?.(token);
    return result;
  }

  return { sendRequest, getAuthorizationHeader: () => createAuthorizationHeader(getToken()) };
}
