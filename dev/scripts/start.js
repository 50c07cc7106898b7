// `npm run dev`: prepares the database, then runs the API, the worker, the proxy and Expo until Ctrl-C.
const { execFile, spawn } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');
const path = require('node:path');
const { createInterface } = require('node:readline');
const { setTimeout: sleep } = require('node:timers/promises');
const { parseArgs, promisify } = require('node:util');

const { engines } = require('../../package.json');
const { DEV_SERVER_URL } = require('../address');
const { USERS } = require('../seed/organisation');
const { seedDatabase } = require('../seed/seedDatabase');
const { DEFAULT_PASSWORD } = require('../server/createFactories');
const { createDatabaseIfMissing, dropDatabase, runQuery } = require('../server/database');
const { createServerEnvironment, PROJECT_ROOT, SLOTLINE_PATH } = require('../server/environment');
const { startProxy } = require('../server/startProxy');
const { readDevSettings } = require('./readDevSettings');
const { EXPO_CLI_PATH } = require('./runExpo');

const READINESS_INTERVAL_MS = 200;
const READINESS_TIMEOUT_MS = 60_000;

const settings = readDevSettings();
const children = new Set();
let shutdownPromise = null;

async function stopChild(child) {
  children.delete(child);
  child.kill('SIGTERM');
  await once(child, 'exit');
}

/** Ctrl-C calls this several times: npm forwards the signal, and the children receive it too. */
function shutDown(exitCode) {
  shutdownPromise ??= Promise.all([...children].map(stopChild)).then(() => process.exit(exitCode));
}

function exitWithError(error) {
  console.error(error.message);
  shutDown(1);
}

/** Starts a process whose unexpected exit ends the others too. */
function startChild(command, args, options) {
  const child = spawn(command, args, options);
  children.add(child);
  child.on('exit', (exitCode) => {
    if (children.delete(child)) shutDown(exitCode ?? 0);
  });
  return child;
}

async function checkPortIsFree(port, variableName) {
  const server = net.createServer().listen(port, '127.0.0.1');
  await once(server, 'listening').catch(() => {
    throw new Error(`Port ${port} is in use: stop its process or set ${variableName}.`);
  });
  await once(server.close(), 'close');
}

async function checkPrerequisites() {
  const minimumVersion = engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(minimumVersion, 'en', { numeric: true }) < 0) {
    throw new Error(
      `Node ${process.versions.node} is too old: install ${minimumVersion} or later.`,
    );
  }
  await checkPortIsFree(settings.apiPort, 'SLOTLINE_API_PORT');
  await checkPortIsFree(settings.proxyPort, 'SLOTLINE_PROXY_PORT');
  await checkPortIsFree(settings.metroPort, 'SLOTLINE_METRO_PORT');
}

async function createDatabase({ reset }) {
  try {
    if (reset) await dropDatabase(settings.databaseUrl);
    await createDatabaseIfMissing(settings.databaseUrl);
  } catch (error) {
    throw new Error(
      `PostgreSQL failed (${error.message || error.code}): start it, or set DATABASE_URL ` +
        'to a server and a role that may create databases.',
    );
  }
}

const migrateDatabase = (environment) =>
  promisify(execFile)(SLOTLINE_PATH, ['db', 'upgrade'], { env: environment });

async function seedIfEmpty(environment) {
  const users = await runQuery(settings.databaseUrl, 'SELECT 1 FROM users LIMIT 1');
  if (users.length > 0) return;
  console.log('Seeding the database…');
  await seedDatabase(environment).catch((error) => {
    throw new Error(`Seeding failed: ${error.message}. Retry with \`npm run dev -- --reset\`.`);
  });
}

async function startApi(environment) {
  const args = ['serve', '--behind-proxy', '--port', settings.apiPort, '--workers', 1];
  const api = startChild(SLOTLINE_PATH, args, { env: environment, stdio: ['ignore', 1, 2] });
  const url = `http://127.0.0.1:${settings.apiPort}/health/ready`;
  const deadline = Date.now() + READINESS_TIMEOUT_MS;
  while (!(await fetch(url).catch(() => null))?.ok) {
    if (Date.now() > deadline) throw new Error(`The API did not become ready at ${url}.`);
    await sleep(READINESS_INTERVAL_MS);
  }
  return api;
}

/** The worker releases no-shows and serves the waitlist. It logs every run of a job at INFO. */
function startWorker(environment) {
  const worker = startChild(SLOTLINE_PATH, ['worker'], {
    env: environment,
    stdio: ['ignore', 1, 'pipe'],
  });
  createInterface(worker.stderr).on('line', (line) => line.includes('INFO') || console.error(line));
  return worker;
}

function startExpo() {
  const hostMode = settings.isLoopbackOnly ? '--localhost' : '--lan';
  const args = ['start', path.join(PROJECT_ROOT, 'dev'), hostMode, '--port', settings.metroPort];
  startChild(process.execPath, [EXPO_CLI_PATH, ...args], {
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_PROXY_PORT: settings.proxyPort },
    stdio: 'inherit',
  });
}

function printInstructions() {
  console.log(`
  Browser preview   http://localhost:${settings.metroPort}
  Phone             scan the QR code below
  Server address    ${DEV_SERVER_URL} (prefilled)
  Member            ${USERS.ana.username} / ${DEFAULT_PASSWORD}
  Administrator     ${USERS.mihai.username} / ${DEFAULT_PASSWORD}
  Console           http://localhost:${settings.proxyPort}/console
  Operator          ${USERS.elena.username} / ${DEFAULT_PASSWORD}
  Restart the API   kill -USR2 ${process.pid}
`);
}

async function main() {
  const { values: options } = parseArgs({ options: { reset: { type: 'boolean' } } });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutDown(0));
  // An uncaught exception skips shutDown(), and orphans would keep the ports.
  process.on('exit', () => children.forEach((child) => child.kill('SIGTERM')));

  await checkPrerequisites();
  const environment = { ...createServerEnvironment(settings), SLOTLINE_PUBLIC_URL: DEV_SERVER_URL };
  await createDatabase(options);
  await migrateDatabase(environment);
  await seedIfEmpty(environment);

  let api = await startApi(environment);
  let worker = startWorker(environment);
  async function restartApi() {
    await Promise.all([stopChild(api), stopChild(worker)]);
    await migrateDatabase(environment);
    api = await startApi(environment);
    worker = startWorker(environment);
  }
  process.on('SIGUSR2', () => restartApi().catch(exitWithError));

  const host = settings.isLoopbackOnly ? '127.0.0.1' : '0.0.0.0';
  await startProxy({ host, port: settings.proxyPort, apiPort: settings.apiPort });
  printInstructions();
  startExpo();
}

main().catch(exitWithError);
