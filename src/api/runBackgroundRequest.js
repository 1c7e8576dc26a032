const FIRST_POLL_DELAY_MS = 120;
const MAX_POLL_DELAY_MS = 1000;
const POLL_BACKOFF = 1.15;
const TIMEOUT_MS = 90_000;

function waitFor(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function createFailure(code, message) {
  return { error: { status: null, code, message, fields: {} } };
}

/**
 * The body of a `queryFn` for background work: POSTs `body` to `url`, then polls the resource at
 * `<resourcePath>/<id>` until it is ready. A failed resource becomes an error with its message.
 */
export async function runBackgroundRequest(baseQuery, { url, body, resourcePath }) {
  const deadline = Date.now() + TIMEOUT_MS;
  let delayMs = FIRST_POLL_DELAY_MS;
  let result = await baseQuery({ url, method: 'POST', body });

  while (result.data?.status === 'pending') {
    if (Date.now() > deadline) return createFailure('timeout', 'This took too long. Try again.');
    await waitFor(delayMs);
    delayMs = Math.min(MAX_POLL_DELAY_MS, delayMs * POLL_BACKOFF);
    result = await baseQuery({ url: `${resourcePath}/${result.data.id}` });
  }
  return result.data?.status === 'failed'
    ? createFailure(result.data.code, result.data.message)
    : result;
}
