const { spawn } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');
const readline = require('node:readline');
const dayjs = require('dayjs');

const { launchChromium } = require('../../dev/browser/launchChromium');
const { openApp, setPickerValue } = require('../../dev/browser/openApp');
const { readDevSettings } = require('../../dev/scripts/readDevSettings');
const { UNATTENDED_EXPO_VARIABLES } = require('../../dev/scripts/runExpo');
const { PROJECT_ROOT } = require('../../dev/server/environment');
const { allocateTemporaryResources } = require('../../dev/server/temporaryResources');

// Metro builds the whole bundle on a cold cache.
const TIMEOUT_MS = 420_000;

let environment;
let devProcess;
let browser;

async function findFreePorts(count) {
  const servers = Array.from({ length: count }, () => net.createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

function spawnDevScript(variables) {
  return spawn(process.execPath, ['dev/scripts/start.js'], {
    cwd: PROJECT_ROOT,
    env: { ...environment, ...variables },
  });
}

async function readErrorOutput(child) {
  return (await child.stderr.toArray()).join('');
}

/** Resolves with whether a process accepts connections on this loopback port. */
function checkIsListening(port) {
  const socket = net.connect(port, 'localhost');
  return once(socket, 'connect')
    .then(() => true)
    .catch(() => false)
    .finally(() => socket.destroy());
}

async function waitForMetro(child) {
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  for await (const line of readline.createInterface({ input: child.stdout })) {
    if (line.includes('Waiting on http')) return child.stdout.resume();
  }
  throw new Error(`dev/scripts/start.js exited before Metro started: ${errorOutput}`);
}

const openDevApp = (options) =>
  openApp(browser, { ...options, settings: readDevSettings(environment) });

const click = (page, name, role = 'button') => page.getByRole(role, { name, exact: true }).click();

beforeAll(async () => {
  const { directory, databaseUrl } = allocateTemporaryResources();
  const [apiPort, proxyPort, metroPort] = await findFreePorts(3);
  environment = {
    ...process.env,
    ...UNATTENDED_EXPO_VARIABLES,
    DATABASE_URL: databaseUrl,
    SLOTLINE_MEDIA_DIRECTORY: directory,
    SLOTLINE_API_PORT: apiPort,
    SLOTLINE_PROXY_PORT: proxyPort,
    SLOTLINE_METRO_PORT: metroPort,
    SLOTLINE_LOOPBACK_ONLY: '1',
  };
  devProcess = spawnDevScript();
  await waitForMetro(devProcess);
  browser = await launchChromium();
}, TIMEOUT_MS);

afterAll(async () => {
  await browser?.close();
  if (devProcess.kill('SIGINT')) await once(devProcess, 'exit');
});

test(
  'a member books a resource and its administrator approves',
  async () => {
    const memberPage = await openDevApp();
    await memberPage.getByRole('textbox', { name: 'Username' }).fill('dana.munteanu');
    await memberPage.getByRole('textbox', { name: 'Password' }).fill('slotline-demo');
    await click(memberPage, 'Sign in');
    await memberPage.getByRole('button', { name: /^Camera kit/ }).click();
    await click(memberPage, 'Reserve');
    await setPickerValue(memberPage, 'Date', dayjs().add(10, 'day').format('YYYY-MM-DD'));
    await setPickerValue(memberPage, 'Start', '10:00');
    await click(memberPage, 'Save');
    const memberRow = memberPage.getByRole('button', { name: /^Camera kit, Dana Munteanu/ });
    expect(await memberRow.getAttribute('aria-label')).toMatch(/10:00.*Pending$/);

    const administratorPage = await openDevApp({ username: 'elena.toma' });
    await administratorPage.getByRole('tab', { name: /^Approvals/ }).click();
    await administratorPage.getByText('Dana Munteanu').waitFor();
    // The queue is oldest first.
    await administratorPage.getByRole('button', { name: 'Approve', exact: true }).last().click();

    // The live event crosses the proxy, long before the next poll.
    await memberRow.getByText('Approved').waitFor();
    expect(await memberPage.evaluate(() => window.services.notifications.badgeCount)).toBe(1);
  },
  TIMEOUT_MS,
);

test('a port in use is reported in one line that names its variable', async () => {
  const errorOutput = await readErrorOutput(spawnDevScript());

  expect(errorOutput).toMatch(/^Port \d+ is in use: .*SLOTLINE_API_PORT\.\n$/);
});

test('a stopped PostgreSQL is reported in one line that names the fix', async () => {
  const [apiPort, proxyPort, metroPort, databasePort] = await findFreePorts(4);

  const child = spawnDevScript({
    DATABASE_URL: `postgresql://127.0.0.1:${databasePort}/slotline_dev`,
    SLOTLINE_API_PORT: apiPort,
    SLOTLINE_PROXY_PORT: proxyPort,
    SLOTLINE_METRO_PORT: metroPort,
  });

  expect(await readErrorOutput(child)).toMatch(
    /^PostgreSQL failed .*start it, or set DATABASE_URL.*\n$/,
  );
});

// This test ends the process that the file shares, so it must be the last.
test('Ctrl-C stops the API, the proxy and Metro', async () => {
  const { apiPort, proxyPort, metroPort } = readDevSettings(environment);
  const checkPorts = () => Promise.all([apiPort, proxyPort, metroPort].map(checkIsListening));
  expect(await checkPorts()).toEqual([true, true, true]);

  devProcess.kill('SIGINT');
  await once(devProcess, 'exit');

  expect(await checkPorts()).toEqual([false, false, false]);
});
