const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
// The server accepts a socket before it refuses one, so only a lasting connection resets the delay.
const STABLE_DURATION_MS = 10_000;
// The session has ended, or its password must be changed.
const SESSION_CLOSE_CODES = [4401, 4403];

function buildSocketUrl({ baseUrl, token }) {
  return `${baseUrl.replace(/^https:/, 'wss:')}/ws?token=${encodeURIComponent(token)}`;
}

/** The jitter spreads the reconnections of all phones after a server restart. */
function getRetryDelay(retryCount) {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/**
 * A receive-only socket that reconnects from `connect()` until `disconnect()`. Events may have been
 * missed before each `onOpen({isReconnection})`; `isReconnection` is false for the first attempt
 * after `connect()`. `onSessionRefused` reports a close code that concerns the session.
 */
export function createSocketClient({
  transport,
  session,
  onOpen,
  onClose,
  onEvent,
  onSessionRefused,
}) {
  let socket = null;
  let retryTimer = null;
  let retryCount = 0;

  function openSocket() {
    let openTime = null;
    socket = transport.openSocket(buildSocketUrl(session));
    socket.onopen = () => {
      openTime = Date.now();
      onOpen({ isReconnection: retryCount > 0 });
    };
    socket.onmessage = ({ data }) => onEvent(JSON.parse(data));
    // Every error is followed by a close event.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      if (openTime !== null && Date.now() - openTime >= STABLE_DURATION_MS) retryCount = 0;
      socket = null;
      onClose?.();
      retryTimer = setTimeout(openSocket, getRetryDelay(retryCount));
      retryCount += 1;
      if (SESSION_CLOSE_CODES.includes(code)) onSessionRefused();
    };
  }

  function disconnect() {
    clearTimeout(retryTimer);
    if (!socket) return;
    const closingSocket = socket;
    const closeSocket = () => closingSocket.close();
    socket = null;
    onClose?.();
    // Android ignores close() while the socket is connecting, so it is closed again if it opens.
    Object.assign(closingSocket, { onopen: closeSocket, onmessage: null, onclose: null });
    closeSocket();
  }

  return {
    /** Opens a new socket at once, in place of the current one. */
    connect() {
      disconnect();
      retryCount = 0;
      openSocket();
    },
    disconnect,
  };
}
