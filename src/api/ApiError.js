/**
 * Every failed request is reported in this shape. It is a plain object because Redux stores it.
 *
 * @typedef {object} ApiError
 * @property {number | null} status HTTP status, or null when there was no response.
 * @property {string} code The server's error code, or 'offline', 'timeout' or 'unexpected'.
 * @property {string} message Text that can be shown to the user.
 * @property {Record<string, string>} fields Messages by field path, such as "items.0.qty".
 */

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** @returns {ApiError} */
export function toApiError(axiosError) {
  const { response } = axiosError;
  if (response) {
    // A proxy can answer with a body that is not the server's error format.
    return {
      status: response.status,
      code: response.data?.code ?? 'unexpected',
      message: response.data?.message ?? 'Something went wrong. Please try again.',
      fields: response.data?.fields ?? {},
    };
  }
  if (TIMEOUT_CODES.includes(axiosError.code)) {
    return {
      status: null,
      code: 'timeout',
      message: 'The server took too long to answer',
      fields: {},
    };
  }
  return { status: null, code: 'offline', message: "You're offline", fields: {} };
}

export function isApiError(error) {
  return typeof error?.code === 'string' && 'status' in error && 'fields' in error;
}

/** True if the request's outcome is unknown and sending it again can succeed. */
export function isTransientError(apiError) {
  return apiError.status === null || apiError.status >= 500;
}
