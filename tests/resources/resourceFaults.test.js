import { screen } from '@testing-library/react-native';

import { launchApp, press, setUpStubServer } from '../support';

const server = setUpStubServer();

const launchAsMember = () => launchApp({ server, user: server.getUser('ana.pop') });

async function launchWithRoomListed() {
  const app = await launchAsMember();
  await screen.findByText('Free today');
  return app;
}

test('a failed first load shows the cause, and Retry loads the resources', async () => {
  server.addFault({ route: 'GET /resources', status: 500 });
  await launchAsMember();
  await screen.findByText('The server ran into a problem. Please try again.');
  server.clearFaults();

  await press('Retry');

  expect(await screen.findByText('Boardroom')).toBeOnTheScreen();
});

test('a failed availability request leaves the cards without a status', async () => {
  server.addFault({ route: 'GET /availability', status: 500 });
  await launchAsMember();

  expect(
    await screen.findByText('The server ran into a problem. Please try again.'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Boardroom')).toBeOnTheScreen();
  expect(screen.queryByText('Free today')).not.toBeOnTheScreen();
});

test('a 401 on the day list returns to sign-in', async () => {
  await launchWithRoomListed();
  server.addFault({ route: 'GET /availability', status: 401 });

  await press('Boardroom');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a dropped connection shows its cause and no free day', async () => {
  await launchWithRoomListed();
  server.addFault({ dropsConnection: true });

  await press('Boardroom');

  expect(await screen.findAllByText('The server is unreachable')).not.toHaveLength(0);
  expect(screen.queryByText('Free all day')).not.toBeOnTheScreen();
});

test('no second page of availability is loaded while the reservations are missing', async () => {
  const app = await launchWithRoomListed();
  server.addFault({ route: 'GET /reservations', status: 500 });

  await press('Boardroom');
  await screen.findByText('The server ran into a problem. Please try again.');
  await app.waitForRequests();

  expect(app.requests.filter(({ url }) => /availability.*resourceId/.test(url))).toHaveLength(1);
});

test('a slow search shows a skeleton, and then the timeout', async () => {
  const app = await launchWithRoomListed();
  server.addFault({ delayMs: 60_000 });

  await press('Find a free resource');
  await screen.findByRole('progressbar', { name: 'Loading' });
  await app.advanceTime(15_000, { waitsForRequests: false });

  expect(await screen.findByText('The server did not answer within 15 seconds')).toBeOnTheScreen();
});
