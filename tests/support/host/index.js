const { execFile } = require('node:child_process');
const fs = require('node:fs');
const https = require('node:https');
const path = require('node:path');
const { promisify } = require('node:util');
const pg = require('pg');
const undici = require('undici');
const WebSocket = require('ws');

const { createCertificates } = require('../../../dev/server/createCertificates');
const { createFactories } = require('../../../dev/server/createFactories');
const { SLOTLINE_PATH } = require('../../../dev/server/environment');
const { startControlledServer } = require('../../../dev/server/startControlledServer');
const { createTemporaryEnvironment } = require('../../../dev/server/temporaryResources');
const { startStubServer } = require('../../../dev/stub/startStubServer');

function memoize(create) {
  let result;
  return () => (result ??= create());
}

const getCertificates = memoize(createCertificates);

/** The worker's real server, on its own database, with factories for its data. */
const getServer = memoize(async () => {
  const { directory, databaseUrl, environment } = await createTemporaryEnvironment();
  const { ca, cert, key } = await getCertificates();
  const tls = {
    certificateFile: path.join(directory, 'certificate.pem'),
    keyFile: path.join(directory, 'key.pem'),
  };
  fs.writeFileSync(tls.certificateFile, cert);
  fs.writeFileSync(tls.keyFile, key);

  const server = await startControlledServer({ environment, tls });
  server.unref();

  const pool = new pg.Pool({ connectionString: databaseUrl, max: 1, allowExitOnIdle: true });
  // The global teardown ends idle connections when it drops the database.
  pool.on('error', () => {});
  const query = async (text, values) => (await pool.query(text, values)).rows;

  return {
    ...createFactories({ server, query, httpsAgent: new https.Agent({ ca, keepAlive: true }) }),
    url: server.url,
    setTime: server.setTime,
    reset: server.deleteAllRows,
    query,
    runCommand: (...args) => promisify(execFile)(SLOTLINE_PATH, args, { env: environment }),
  };
});

const getStubServer = memoize(async () => startStubServer(await getCertificates()));

/** Node's HTTP and WebSocket clients. Both verify certificates, against the test CA if trusted. */
async function createNetworkClients({ trustsTestCa }) {
  const ca = trustsTestCa ? (await getCertificates()).ca : undefined;
  const dispatcher = new undici.Agent({ connect: { ca } });
  return {
    fetch: (url, options) => undici.fetch(url, { ...options, dispatcher }),
    openSocket: (url) => new WebSocket(url, { ca }),
    close: () => dispatcher.destroy(),
  };
}

module.exports = { createNetworkClients, getServer, getStubServer };
