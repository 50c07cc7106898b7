import { AxiosError } from 'axios';
import { fetch as expoFetch } from 'expo/fetch';

/**
 * axios recognises its timeout by `signal.reason`, which React Native's AbortController never sets.
 * A caller's abort gets this reason too, but axios checks the caller's own signal first.
 */
function setTimeoutReasonOnAbort(signal) {
  signal?.addEventListener('abort', () => {
    signal.reason ??= new AxiosError('The request timed out', AxiosError.ETIMEDOUT);
  });
}

/**
 * Creates the axios options and the socket factory that carry all of the app's traffic.
 * React Native's XMLHttpRequest follows every redirect, resending the body to another host;
 * Expo's fetch returns the 3xx response instead.
 */
export function createTransport({
  fetch = expoFetch,
  openSocket = (url) => new WebSocket(url),
} = {}) {
  function sendRequest(url, options) {
    setTimeoutReasonOnAbort(options.signal);
    return fetch(url, options);
  }

  return {
    httpOptions: {
      adapter: 'fetch',
      fetchOptions: { redirect: 'manual' },
      // Without Request and Response, axios calls fetch(url, options) and bypasses their polyfills.
      env: { fetch: sendRequest, Request: null, Response: null },
    },
    openSocket,
  };
}
