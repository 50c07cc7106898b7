import { createTransport } from '../../src/services/createTransport';

/**
 * The phone's network: the app's real transport over Node's clients, with a connectivity switch.
 * `requests` records each attempt as `{method, url, headers, body}`; a socket has method "WS".
 */
export function createNetwork(clients) {
  const requests = [];
  const listeners = new Set();
  const sockets = new Set();
  const pendingResponses = new Set();
  let isConnected = true;
  let lostResponseMethod = null;

  function isReachable(url) {
    return isConnected && new URL(url).hostname === '127.0.0.1';
  }

  async function readResponse(url, options) {
    if (!isReachable(url)) throw new Error('fetch failed: Unable to resolve host');
    const response = await clients.fetch(url, options);
    // A request stays pending until its body has arrived.
    await response.clone().arrayBuffer();
    if (options.method === lostResponseMethod) {
      lostResponseMethod = null;
      throw new Error('fetch failed: Connection reset');
    }
    return response;
  }

  function fetch(url, options) {
    const { method, headers, body } = options;
    requests.push({ method, url, headers, body });
    const response = readResponse(url, options).finally(() => pendingResponses.delete(response));
    pendingResponses.add(response);
    return response;
  }

  function openSocket(url) {
    requests.push({ method: 'WS', url });
    if (!isReachable(url)) return createFailingSocket();
    const socket = clients.openSocket(url);
    // React Native's socket does not throw when it has no error handler; ws does.
    socket.on('error', () => {});
    socket.on('close', () => sockets.delete(socket));
    sockets.add(socket);
    return socket;
  }

  function dropSockets() {
    sockets.forEach((socket) => socket.terminate());
  }

  async function waitForRequests() {
    do {
      await Promise.allSettled(pendingResponses);
      // Lets the app handle the responses and start the requests that follow from them.
      await new Promise(setImmediate);
    } while (pendingResponses.size > 0);
  }

  return {
    requests,
    sockets,
    dropSockets,
    waitForRequests,
    transport: createTransport({ fetch, openSocket }),
    connectivity: {
      subscribe(listener) {
        listeners.add(listener);
        listener(isConnected);
        return () => listeners.delete(listener);
      },
    },
    /** The next request with this HTTP method reaches the server, but its response is lost. */
    loseNextResponse(method) {
      lostResponseMethod = method;
    },
    setConnected(value) {
      isConnected = value;
      if (!isConnected) dropSockets();
      listeners.forEach((listener) => listener(isConnected));
    },
    close() {
      isConnected = false;
      dropSockets();
      return clients.close();
    },
  };
}

/** A socket that never opens and reports an abnormal closure. */
function createFailingSocket() {
  const socket = Object.assign(new EventTarget(), { close() {} });
  setImmediate(() => {
    const event = Object.assign(new Event('close'), { code: 1006 });
    socket.onclose?.(event);
    socket.dispatchEvent(event);
  });
  return socket;
}
