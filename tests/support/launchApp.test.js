import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '../../src/navigation/TabBar';
import { fillField, launchApp, press, setUpServer, signIn, START_TIME } from '.';

const server = setUpServer();

test('the app signs in to the real server over TLS', async () => {
  const user = await server.createUser();
  const app = await launchApp({ server });

  await signIn(server, user);

  expect(app.requests).toContainEqual(expect.objectContaining({ url: `${server.url}/login` }));
});

test('a phone that does not trust the test CA gets a certificate error', async () => {
  await launchApp({ server, trustsTestCa: false });

  await fillField('Server address', server.url);
  await press('Test connection');

  expect(await screen.findByText(/certificate/)).toBeOnTheScreen();
});

test('a stored session survives a relaunch without a connection', async () => {
  const app = await launchApp({ server, user: await server.createUser() });
  await screen.findByRole(TAB_ROLE, { name: 'Settings' });

  await app.setConnected(false);
  await app.relaunch();

  expect(await screen.findByRole(TAB_ROLE, { name: 'Settings' })).toBeOnTheScreen();
});

test('advancing time moves the clock of the server too', async () => {
  const app = await launchApp({ server });

  await app.advanceTime(61_000);

  const { session } = await server.createUser();
  const elapsedMs = Date.parse(session.expiresAt) - Date.parse(START_TIME) - 30 * 86_400_000;
  expect(Math.floor(elapsedMs / 60_000)).toBe(1);
});
