import { create as createAxios } from 'axios';

import { convertApiError, convertUnexpectedResponse } from './convertApiError';

export const REQUEST_TIMEOUT_MS = 15_000;
/** The largest `limit` that a list route accepts. */
export const MAX_PAGE_SIZE = 200;

/**
 * An axios client whose requests resolve with the response body and reject with an ApiError.
 * `signal` aborts all of its requests; `onSuccess(path)` and `onFailure(error)` observe each outcome.
 * It rejects with any other exception only for a defect in the app.
 */
export function createHttpClient({ transport, baseUrl, token, signal, onSuccess, onFailure }) {
  const http = createAxios({
    ...transport.httpOptions,
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    paramsSerializer: { indexes: null },
    signal,
  });

  function rejectWith(error) {
    onFailure?.(error);
    return Promise.reject(error);
  }

  http.interceptors.response.use(
    (response) => {
      // A body that stayed a string is an HTML page, or JSON that was cut off.
      if (response.status !== 204 && typeof response.data === 'string') {
        return rejectWith(convertUnexpectedResponse(response));
      }
      onSuccess?.(response.config.url);
      return response.data;
    },
    (error) => rejectWith(convertApiError(error)),
  );
  return http;
}

/** The request options that make a repeated write return its first result. */
export function createIdempotentOptions(idempotencyKey) {
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}
