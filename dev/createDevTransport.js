import { fetch } from 'expo/fetch';

import { createTransport } from '../src/services/createTransport';
import { DEV_SERVER_URL } from './address';

const DEV_SOCKET_URL = DEV_SERVER_URL.replace('https:', 'wss:');

/** Sends the dev address to the proxy at `proxyHost` in plain HTTP. Other URLs are unchanged. */
export function createDevTransport(proxyHost) {
  function rewriteUrl(url, origin, protocol) {
    return url.startsWith(`${origin}/`) ? url.replace(origin, `${protocol}//${proxyHost}`) : url;
  }

  return createTransport({
    fetch: (url, options) => fetch(rewriteUrl(url, DEV_SERVER_URL, 'http:'), options),
    openSocket: (url) => new WebSocket(rewriteUrl(url, DEV_SOCKET_URL, 'ws:')),
  });
}
