import { screen, waitFor } from '@testing-library/react-native';

import { fillField, launchApp, press, setUpStubServer } from '../support';

const OFFLINE_BANNER = 'Offline — showing saved data';

const server = setUpStubServer();

async function testConnection() {
  const app = await launchApp({ server });
  await fillField('Server address', server.url);
  await press('Test connection');
  return app;
}

async function launchWithSavedResources() {
  const app = await launchApp({ server, user: server.getUser('ana.pop') });
  await screen.findByText('Free today');
  return app;
}

test('Test connection names a timeout', async () => {
  server.addFault({ delayMs: 60_000 });
  const app = await testConnection();
  await app.waitForRequest('GET /health');

  await app.advanceTime(15_000, { waitsForRequests: false });

  expect(await screen.findByText('The server did not answer within 15 seconds')).toBeOnTheScreen();
});

test('a captive portal page is not a compatible server', async () => {
  server.addFault({ status: 200, text: '<html>Accept the terms</html>' });

  await testConnection();

  expect(await screen.findByText('Not a compatible server')).toBeOnTheScreen();
});

test('a redirect to a working address is not followed', async () => {
  const headers = { Location: `${server.url}/health` };
  server.addFault({ route: 'GET /portal/health', status: 302, headers, text: '' });
  await launchApp({ server });

  await fillField('Server address', `${server.url}/portal`);
  await press('Test connection');

  expect(await screen.findByText('Not a compatible server')).toBeOnTheScreen();
});

test('a launch against a 502 shows saved data and keeps the token', async () => {
  const app = await launchWithSavedResources();
  server.addFault({ status: 502, text: 'Bad Gateway' });

  await app.relaunch();

  expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(screen.getByText('Boardroom')).toBeOnTheScreen();
  expect(app.services.secureStore.items.has('slotline.session')).toBe(true);
});

test('saved data shows before any response', async () => {
  const app = await launchWithSavedResources();
  server.addFault({ delayMs: 60_000 });

  await app.relaunch({ waitsForRequests: false });

  expect(await screen.findByText('Boardroom')).toBeOnTheScreen();
});

test('a launch against a silent server names the timeout in the banner', async () => {
  const app = await launchWithSavedResources();
  server.addFault({ delayMs: 60_000 });
  await app.relaunch({ waitsForRequests: false });
  await screen.findByText('Boardroom');

  await app.advanceTime(16_000, { waitsForRequests: false });

  expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(screen.getByText('The server did not answer within 15 seconds')).toBeOnTheScreen();
});

test('the banner leaves by itself when the server answers again', async () => {
  const app = await launchWithSavedResources();
  server.addFault({ dropsConnection: true });
  await app.relaunch();
  await screen.findByText(OFFLINE_BANNER);

  server.clearFaults();
  await app.advanceTime(15_000);

  await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).toBeNull());
});
