const { once } = require('node:events');
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');

const { runExpo } = require('../scripts/runExpo');
const { seedDatabase } = require('../seed/seedDatabase');
const { createFactories } = require('../server/createFactories');
const { runQuery } = require('../server/database');
const { PROJECT_ROOT } = require('../server/environment');
const { startControlledServer } = require('../server/startControlledServer');
const { startProxy } = require('../server/startProxy');
const {
  createTemporaryEnvironment,
  removeTemporaryResources,
} = require('../server/temporaryResources');

// Metro's cache keeps the port that it inlined into the bundle, so the port cannot vary.
const PROXY_PORT = 8090;

function exportDevEntry(outputDirectory) {
  return runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: path.join(PROJECT_ROOT, 'dev'),
    variables: { EXPO_PUBLIC_PROXY_PORT: PROXY_PORT },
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
 * Serves an optimised build of the dev entry against a temporary organisation seeded for
 * `now`. Resolves with the `settings` for openApp, the means to add data, and `stop()`.
 */
async function startPreview(now, proxyOptions) {
  const bundleDirectory = path.join(PROJECT_ROOT, 'dev/dist');

  await exportDevEntry(bundleDirectory);
  const { databaseUrl, environment } = await createTemporaryEnvironment();
  await seedDatabase(environment, now);
  const api = await startControlledServer({ environment });
  await api.setTime(now);
  const query = (text, values) => runQuery(databaseUrl, text, values);

  const apiPort = new URL(api.url).port;
  const proxy = await startProxy({ host: '127.0.0.1', port: PROXY_PORT, apiPort, ...proxyOptions });
  const bundleServer = await serveDirectory(bundleDirectory);

  return {
    settings: { proxyPort: PROXY_PORT, metroPort: bundleServer.address().port },
    query,
    factories: createFactories({ server: api, query }),
    resetClock: () => api.setTime(now),
    async stop() {
      [proxy, bundleServer].forEach((server) => server.close().closeAllConnections());
      await api.stop();
      await removeTemporaryResources();
    },
  };
}

module.exports = { startPreview };
