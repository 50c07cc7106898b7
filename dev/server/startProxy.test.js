const { once } = require('node:events');
const http = require('node:http');
const { WebSocket, WebSocketServer } = require('ws');

const { startProxy } = require('./startProxy');

let api;
let socketServer;
let proxy;
let proxyHost;

beforeEach(async () => {
  api = http.createServer((request, response) => response.end(request.url));
  socketServer = new WebSocketServer({ server: api });
  await once(api.listen(0, '127.0.0.1'), 'listening');
  proxy = await startProxy({ host: '127.0.0.1', port: 0, apiPort: api.address().port });
  proxyHost = `127.0.0.1:${proxy.address().port}`;
});

afterEach(() => [proxy, api].forEach((server) => server.close().closeAllConnections()));

test('a request is forwarded, and its response allows any origin', async () => {
  const response = await fetch(`http://${proxyHost}/health?a=1`);

  expect(await response.text()).toBe('/health?a=1');
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
});

test('a stopped API gives 502', async () => {
  api.close();

  expect((await fetch(`http://${proxyHost}/health`)).status).toBe(502);
});

test('the proxy still answers after a client resets an open WebSocket', async () => {
  const client = new WebSocket(`ws://${proxyHost}/ws`);
  const [[apiSocket], [{ socket }]] = await Promise.all([
    once(socketServer, 'connection'),
    once(client, 'upgrade'),
  ]);

  socket.resetAndDestroy();
  await once(apiSocket, 'close');

  expect((await fetch(`http://${proxyHost}/health`)).status).toBe(200);
});
