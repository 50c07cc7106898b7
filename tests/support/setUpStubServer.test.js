import { screen } from '@testing-library/react-native';

import { fillField, launchApp, press, setUpStubServer, signIn } from '.';

const server = setUpStubServer();

async function testConnection() {
  await fillField('Server address', server.url);
  await press('Test connection');
}

test('the app signs in to the stub and lists its resource', async () => {
  await launchApp({ server });

  await signIn(server, server.getUser('ana.pop'));

  expect(await screen.findByText('Boardroom')).toBeOnTheScreen();
});

test('a delayed request times out when the clock advances by 15 seconds', async () => {
  const app = await launchApp({ server });
  server.addFault({ delayMs: 60_000 });

  await testConnection();
  await app.waitForRequest('GET /health');
  await app.advanceTime(15_000, { waitsForRequests: false });

  expect(await screen.findByText('The server did not answer within 15 seconds')).toBeOnTheScreen();
});

test('a redirect is not followed', async () => {
  await launchApp({ server });
  const headers = { Location: `${server.url}/health/` };
  server.addFault({ route: 'GET /health', status: 307, headers });
  server.addFault({ route: 'GET /health/', dropsConnection: true });

  await testConnection();

  expect(await screen.findByText('Not a compatible server')).toBeOnTheScreen();
});
