import { fetch as expoFetch } from 'expo/fetch';

/**
 * Creates the axios options and the socket factory that carry all of the app's traffic.
 * React Native's XMLHttpRequest follows every redirect, resending the body to another host;
 * Expo's fetch returns the 3xx response instead.
 */
export function createTransport({
  fetch = expoFetch,
  openSocket = (url) => new WebSocket(url),
} = {}) {
  return {
    httpOptions: {
      adapter: 'fetch',
      fetchOptions: { redirect: 'manual' },
      // Without Request and Response, axios calls fetch(url, options) and bypasses their polyfills.
      env: { fetch, Request: null, Response: null },
    },
    openSocket,
  };
}
