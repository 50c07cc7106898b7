import { createTransport } from '../../src/services/createTransport';

// React takes several turns of the event loop to render a response and run the effects that follow.
const IDLE_TURN_COUNT = 20;

/**
 * The phone's network: the app's real transport over Node's clients, with a connectivity switch.
 * `requests` records each attempt as `{method, url, headers, body}`; a socket has method "WS".
 */
export function createNetwork(clients) {
  const requests = [];
  const listeners = new Set();
  const sockets = new Set();
  // Maps each request that awaits its response or its socket handshake to that promise.
  const pendingRequests = new Map();
  let isConnected = true;
  let isSocketBlocked = false;
  let lostResponseMethod = null;
  let writeRelease = null;

  function isReachable(url) {
    return isConnected && new URL(url).hostname === '127.0.0.1';
  }

  async function readResponse(url, options) {
    if (!isReachable(url)) throw new Error('fetch failed: Unable to resolve host');
    if (options.method !== 'GET') await writeRelease;
    const response = await clients.fetch(url, options);
    // A request stays pending until its body has arrived.
    await response.clone().arrayBuffer();
    if (options.method === lostResponseMethod) {
      lostResponseMethod = null;
      throw new Error('fetch failed: Connection reset');
    }
    return response;
  }

  function trackRequest(request, completion) {
    const trackedCompletion = completion.finally(() => pendingRequests.delete(request));
    pendingRequests.set(request, trackedCompletion);
    return trackedCompletion;
  }

  function fetch(url, options) {
    const { method, headers, body } = options;
    const request = { method, url, headers, body };
    requests.push(request);
    return trackRequest(request, readResponse(url, options));
  }

  function openSocket(url) {
    const request = { method: 'WS', url };
    requests.push(request);
    if (isSocketBlocked) return { close() {} };
    if (!isReachable(url)) return createFailingSocket();
    const socket = clients.openSocket(url);
    // React Native's socket does not throw when it has no error handler; ws does.
    socket.on('error', () => {});
    socket.on('close', () => sockets.delete(socket));
    sockets.add(socket);
    trackRequest(
      request,
      new Promise((resolve) => socket.on('open', resolve).on('close', resolve)),
    );
    return socket;
  }

  function dropSockets() {
    sockets.forEach((socket) => socket.terminate());
  }

  /** Waits for the pending requests, and for those that the app sends on their responses. */
  async function waitForRequests() {
    let idleTurnCount = 0;
    while (idleTurnCount < IDLE_TURN_COUNT) {
      const requestCount = requests.length;
      const isIdle = pendingRequests.size === 0;
      await Promise.allSettled(pendingRequests.values());
      await new Promise(setImmediate);
      idleTurnCount = isIdle && requests.length === requestCount ? idleTurnCount + 1 : 0;
    }
  }

  return {
    requests,
    listPendingRequests: () => [...pendingRequests.keys()],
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
    /** Delays every request but GET until the returned function is called and has completed them. */
    holdWrites() {
      let resolveRelease;
      writeRelease = new Promise((resolve) => (resolveRelease = resolve));
      return function releaseWrites() {
        resolveRelease();
        return waitForRequests();
      };
    },
    /** Drops the socket and keeps new ones from opening, as a proxy without WebSocket support does. */
    blockSocket() {
      isSocketBlocked = true;
      dropSockets();
      return waitForRequests();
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
