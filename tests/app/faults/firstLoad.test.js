import { screen } from '@testing-library/react-native';

import {
  launchApp,
  launchOnTab,
  listRowNames,
  openTab,
  press,
  SERVER_ERROR,
  setUpStubServer,
  TIMEOUT,
} from '../../support';

const server = setUpStubServer();

const launchAsAdministrator = () => launchApp({ server, user: server.getUser('mihai.ionescu') });

async function launchWithResourceListed() {
  const app = await launchAsAdministrator();
  await screen.findByText('Free today');
  return app;
}

test.each([
  ['Resources', 'GET /resources', 'Boardroom'],
  ['Reservations', 'GET /reservations', 'Ana Pop'],
  ['Approvals', 'GET /approvals', 'Supplier interview'],
  ['Inbox', 'GET /notifications', 'Boardroom: new request'],
])(
  '%s names the failure of its first load, and Retry loads it',
  async (tabName, route, content) => {
    server.addFault({ route, ...SERVER_ERROR.fault });
    await launchOnTab(tabName, { server, user: server.getUser('mihai.ionescu') });
    await screen.findByText('Couldn’t load this');
    await screen.findByText(SERVER_ERROR.message);
    server.clearFaults();

    await press('Retry');

    expect(await screen.findByText(content)).toBeOnTheScreen();
  },
);

test('a failed availability request leaves the cards without a status', async () => {
  server.addFault({ route: 'GET /availability', ...SERVER_ERROR.fault });

  await launchAsAdministrator();

  expect(await screen.findByText(SERVER_ERROR.message)).toBeOnTheScreen();
  expect(await screen.findByText('Boardroom')).toBeOnTheScreen();
  expect(screen.queryByText('Free today')).not.toBeOnTheScreen();
});

test('a resource opened over a dropped connection names it and shows no free day', async () => {
  await launchWithResourceListed();
  server.addFault({ dropsConnection: true });

  await press('Boardroom');

  expect(await screen.findAllByText('The server is unreachable')).not.toHaveLength(0);
  expect(screen.queryByText('Free all day')).not.toBeOnTheScreen();
});

test('no second page of availability is loaded while the reservations are missing', async () => {
  const app = await launchWithResourceListed();
  server.addFault({ route: 'GET /reservations', ...SERVER_ERROR.fault });

  await press('Boardroom');
  await screen.findByText(SERVER_ERROR.message);
  await app.waitForRequests();

  expect(app.requests.filter(({ url }) => /availability.*resourceId/.test(url))).toHaveLength(1);
});

test('a slow search shows a skeleton, and then the timeout', async () => {
  const app = await launchWithResourceListed();
  server.addFault(TIMEOUT.fault);

  await press('Find a free resource');
  await screen.findByRole('progressbar', { name: 'Loading' });
  await app.timeOutRequest('GET /resources');

  expect(await screen.findByText(TIMEOUT.message)).toBeOnTheScreen();
});

test('a filter chosen over a dropped connection keeps the saved rows and names the cause', async () => {
  await launchOnTab('Reservations', { server, user: server.getUser('mihai.ionescu') });
  server.addFault({ dropsConnection: true });

  await press('Resource');
  await press('Boardroom', 'radio');

  expect(await screen.findByText('The server is unreachable')).toBeOnTheScreen();
  expect(listRowNames()).toEqual([expect.stringContaining('Boardroom, Ana Pop')]);
});

test('a new reservation is listed even when the list cannot be loaded', async () => {
  await launchOnTab('Reservations', { server, user: server.getUser('mihai.ionescu') });
  await press('Reserve');
  await press('Resource');
  await press('Boardroom', 'radio');
  server.addFault({ route: 'GET /reservations', ...SERVER_ERROR.fault });

  await press('Save');

  expect(await screen.findByText('Mihai Ionescu (you)')).toBeOnTheScreen();
});

test('a route that keeps failing is retried with backoff while the others answer', async () => {
  const app = await launchAsAdministrator();
  server.addFault({ route: 'GET /notifications', status: 503 });
  const countListRequests = () =>
    app.requests.filter(({ url }) => url.endsWith('/notifications')).length;
  await openTab('Inbox');

  await app.advanceTime(10_000);

  expect(screen.getByText('The server is temporarily unavailable')).toBeOnTheScreen();
  expect(countListRequests()).toBeGreaterThan(1);
  expect(countListRequests()).toBeLessThan(8);
});
