const { once } = require('node:events');
const https = require('node:https');
const consumers = require('node:stream/consumers');
const { setTimeout: sleep } = require('node:timers/promises');

const { DEFAULT_PASSWORD } = require('../server/createFactories');
const { createStubData } = require('./createStubData');
const { createSession, ROUTES, STATUS_BY_ROUTE } = require('./routes');

const DEFAULT_ERROR_CODES = {
  401: 'invalid_token',
  403: 'forbidden',
  404: 'not_found',
  409: 'already_reviewed',
  422: 'validation_failed',
  500: 'internal_error',
  503: 'unavailable',
};

/** `fieldErrors` maps a field name to `{code, params?}`. */
function createErrorResult({ status, code = DEFAULT_ERROR_CODES[status], fieldErrors = {} }) {
  const completeError = (error) => ({ message: error.code, params: {}, ...error });
  const entries = Object.entries(fieldErrors).map(([name, error]) => [name, completeError(error)]);
  return { status, body: completeError({ code, fieldErrors: Object.fromEntries(entries) }) };
}

function findRoute(method, pathname) {
  const requestPattern = `${method} ${pathname.replace(/\/\d+/, '/{id}')}`;
  return Object.keys(ROUTES).find((route) => route.replace(/{\w+}/, '{id}') === requestPattern);
}

function runRoute({ data, method, url, headers, body }) {
  const route = findRoute(method, url.pathname);
  if (!route) return createErrorResult({ status: 404 });

  // A token is its user's username.
  const isLogin = route === 'POST /login';
  const username = isLogin ? body.username : headers.authorization?.replace('Bearer ', '');
  const user = data.users.find((row) => row.username === username);
  if (isLogin && (!user || body.password !== DEFAULT_PASSWORD)) {
    return createErrorResult({ status: 401, code: 'invalid_credentials' });
  }
  if (!user && route !== 'GET /health') return createErrorResult({ status: 401 });

  const id = Number(url.pathname.match(/\d+/)?.[0]);
  const status = STATUS_BY_ROUTE[route] ?? 200;
  const result = ROUTES[route]({ data, user, id, body, query: url.searchParams });
  return result || status === 204 ? { status, body: result } : createErrorResult({ status: 404 });
}

/**
 * Starts the in-memory stand-in for the server on an ephemeral loopback port, over TLS with the
 * given `cert` and `key`. Only setTime() moves its clock.
 */
async function startStubServer({ cert, key }) {
  let now = new Date().toISOString();
  let data = createStubData(() => now);
  let faults = [];

  async function handleRequest(request, response) {
    const { method, headers } = request;
    const url = new URL(request.url, 'https://127.0.0.1');
    const bodyText = await consumers.text(request);
    const fault = faults.findLast(({ route }) => !route || route === `${method} ${url.pathname}`);

    if (fault?.dropsConnection) response.destroy();
    if (fault?.delayMs) await sleep(fault.delayMs, undefined, { ref: false });
    // Dropped above, or abandoned by the client during the delay.
    if (response.destroyed) return;

    const result = fault?.status
      ? createErrorResult(fault)
      : runRoute({ data, method, url, headers, body: JSON.parse(bodyText || '{}') });
    response.writeHead(result.status, { 'Content-Type': 'application/json', ...fault?.headers });
    response.end(fault?.text ?? JSON.stringify(result.body));
  }

  const server = https.createServer({ cert, key }, (request, response) =>
    handleRequest(request, response).catch(() => request.socket.destroy()),
  );
  // The stub sends no live events; the app falls back to polling.
  server.on('upgrade', (_request, socket) => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  // Neither the server nor a connection to it keeps a Jest worker from exiting.
  server.unref().on('connection', (socket) => socket.unref());

  return {
    url: `https://127.0.0.1:${server.address().port}`,
    getData: () => data,

    /** Returns "ana.pop" or "mihai.ionescu", with a password and a session. */
    getUser(username) {
      const user = data.users.find((row) => row.username === username);
      return { ...user, password: DEFAULT_PASSWORD, session: createSession(data, user) };
    },

    /**
     * Applies a fault to `route` ("POST /reservations/1/approve"), or to all routes without one,
     * until clearFaults(). A fault is `{delayMs}`, `{dropsConnection: true}` or
     * `{status, code?, fieldErrors?, headers?, text?}`, where `text` replaces the JSON body. The
     * last matching fault wins.
     */
    addFault(fault) {
      faults.push(fault);
    },
    clearFaults() {
      faults = [];
    },

    setTime(time) {
      now = new Date(time).toISOString();
    },
    reset() {
      data = createStubData(() => now);
      faults = [];
      server.closeAllConnections();
    },
    stop() {
      server.close().closeAllConnections();
    },
  };
}

module.exports = { startStubServer };
