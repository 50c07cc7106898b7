import { createElement, Profiler } from 'react';
import { unstable_IdlePriority, unstable_scheduleCallback } from 'scheduler';

import { createTransport } from '../../src/services/createTransport';

/** Resolves once React has rendered every scheduled update and has run its effects. */
function waitForReact() {
  return new Promise((resolve) => unstable_scheduleCallback(unstable_IdlePriority, resolve));
}

/** Resolves once the frames that the server sent before this call have been received. */
function flushSocket(socket) {
  if (socket.readyState !== socket.OPEN) return undefined;
  return new Promise((resolve) => {
    function finishFlush() {
      socket.off('pong', finishFlush).off('close', finishFlush);
      resolve();
    }
    socket.on('pong', finishFlush).on('close', finishFlush).ping();
  });
}

/** A response whose body is in memory, so that reading it takes no turn of the event loop. */
function createResponse({ status, headers, body }) {
  const bytes = typeof body === 'string' ? new TextEncoder().encode(body) : body;
  return {
    status,
    headers,
    text: async () => new TextDecoder().decode(bytes),
    arrayBuffer: async () => Uint8Array.from(bytes).buffer,
  };
}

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
  // Counts socket messages and React's commits.
  let eventCount = 0;
  let isConnected = true;
  let isSocketBlocked = false;
  let lostResponseMethod = null;
  let writeRelease = null;
  let interceptResponse = null;

  function recordEvent() {
    eventCount += 1;
  }

  function isReachable(url) {
    return isConnected && new URL(url).hostname === '127.0.0.1';
  }

  async function readResponse(url, options) {
    if (!isReachable(url)) throw new Error('fetch failed: Unable to resolve host');
    if (options.method !== 'GET') await writeRelease;
    const response = await clients.fetch(url, options);
    const { status, headers } = response;
    const received = { status, headers, body: new Uint8Array(await response.arrayBuffer()) };
    if (options.method === lostResponseMethod) {
      lostResponseMethod = null;
      throw new Error('fetch failed: Connection reset');
    }
    const replacement = await interceptResponse?.({ method: options.method, url }, received);
    return createResponse(replacement ?? received);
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
    socket.on('message', recordEvent);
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

  /** Waits until no request is pending, and no response, event, due timer or render can send one. */
  async function waitForRequests() {
    let activityCount;
    do {
      activityCount = requests.length + eventCount;
      await Promise.allSettled(pendingRequests.values());
      await Promise.all([...sockets].map(flushSocket));
      await waitForReact();
      jest.advanceTimersByTime(0);
      await waitForReact();
      // The promises between an effect and its request settle before the next turn.
      await new Promise(setImmediate);
    } while (pendingRequests.size > 0 || requests.length + eventCount > activityCount);
  }

  return {
    requests,
    listPendingRequests: () => [...pendingRequests.keys()],
    dropSockets,
    waitForRequests,
    /** Wraps the rendered tree, so that `waitForRequests` sees its renders. */
    wrapper: ({ children }) =>
      createElement(Profiler, { id: 'app', onRender: recordEvent }, children),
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
    /**
     * `intercept({method, url}, {status, headers, body})` sees each response, and may delay it, throw,
     * or return another in its place. Null ends the interception.
     */
    interceptResponses(intercept) {
      interceptResponse = intercept;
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
    async close() {
      isConnected = false;
      // A closing socket holds a timer, which would keep the worker from exiting.
      const closures = [...sockets].map(
        (socket) => new Promise((resolve) => socket.on('close', resolve)),
      );
      dropSockets();
      await Promise.all([...closures, clients.close()]);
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
