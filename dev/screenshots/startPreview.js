const { execFile } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const http = require('node:http');
const os = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');

const { seedDatabase } = require('../seed/seedDatabase');
const { createFactories } = require('../server/createFactories');
const database = require('../server/database');
const { createServerEnvironment, PROJECT_ROOT } = require('../server/environment');
const { startControlledServer } = require('../server/startControlledServer');
const { startProxy } = require('../server/startProxy');
const { addEdgeCases } = require('./addEdgeCases');

// Metro's cache keeps the port that it inlined into the bundle, so the port cannot vary.
const PROXY_PORT = 8090;

function exportDevEntry(outputDirectory) {
  const args = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  return promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: path.join(PROJECT_ROOT, 'dev'),
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_PROXY_PORT: PROXY_PORT },
  });
}

async function serveDirectory(directory) {
  const server = http.createServer((request, response) => {
    const { pathname } = new URL(request.url, 'http://localhost');
    fs.createReadStream(path.join(directory, pathname === '/' ? 'index.html' : pathname))
      .on('error', () => response.writeHead(404).end())
      .pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

/**
 * Serves an optimised build of the dev entry against a temporary organisation as it stands at
 * `now`. Resolves with the `settings` for openApp, and `stop()`.
 */
async function startPreview(now) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'slotline-preview-'));
  const databaseUrl = database.getDatabaseUrl(`slotline_preview_${process.pid}`);
  const environment = createServerEnvironment({ databaseUrl, mediaDirectory: directory });
  const bundleDirectory = path.join(PROJECT_ROOT, 'dev/dist');

  await exportDevEntry(bundleDirectory);
  await database.createDatabaseIfMissing(databaseUrl);
  await seedDatabase(environment, now);
  const api = await startControlledServer({ environment });
  await api.setTime(now);
  const query = (text, values) => database.runQuery(databaseUrl, text, values);
  await addEdgeCases(createFactories({ server: api, query }), now);

  const apiPort = new URL(api.url).port;
  const proxy = await startProxy({ host: '127.0.0.1', port: PROXY_PORT, apiPort });
  const bundleServer = await serveDirectory(bundleDirectory);

  return {
    settings: { proxyPort: PROXY_PORT, metroPort: bundleServer.address().port },
    resetClock: () => api.setTime(now),
    async stop() {
      [proxy, bundleServer].forEach((server) => server.close().closeAllConnections());
      await api.stop();
      await database.dropDatabase(databaseUrl);
      fs.rmSync(directory, { recursive: true });
    },
  };
}

module.exports = { startPreview };
