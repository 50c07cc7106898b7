const { once } = require('node:events');
const http = require('node:http');
const { createProxyServer } = require('http-proxy-3');

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, POST, PUT, PATCH, DELETE',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type, Idempotency-Key, User-Agent',
  'Access-Control-Expose-Headers': 'Retry-After',
  'Access-Control-Max-Age': '600',
};

/**
 * Forwards HTTP requests and WebSocket upgrades to the API on loopback, and adds the CORS headers
 * that the browser preview needs. Resolves with the listening server. An HTTP request waits for
 * `beforeForward(request, response)`.
 */
async function startProxy({ host, port, apiPort, beforeForward }) {
  const proxy = createProxyServer({ target: `http://127.0.0.1:${apiPort}`, xfwd: true });
  // Without a listener, a client that resets an open WebSocket ends the process.
  proxy.on('error', (_error, _request, connection) => connection?.destroy());

  const server = http.createServer(async (request, response) => {
    response.setHeaders(new Map(Object.entries(CORS_HEADERS)));
    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
      return;
    }
    await beforeForward?.(request, response);
    if (response.destroyed) return;
    proxy.web(request, response, {}, () => {
      if (!response.headersSent) response.writeHead(502);
      response.end();
    });
  });
  server.on('upgrade', (request, socket, head) => {
    proxy.ws(request, socket, head, {}, () => socket.destroy());
  });

  await once(server.listen(port, host), 'listening');
  return server;
}

module.exports = { startProxy };
