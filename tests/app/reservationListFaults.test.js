import { screen } from '@testing-library/react-native';

import { fillField, press, setUpStubServer } from '../support';
import { launchOnTab, listRowNames } from '../support/reservationLists';

const APPROVE_ROUTE = 'POST /reservations/1/approve';

const server = setUpStubServer();

const launchAsAdministrator = (tabName) =>
  launchOnTab(tabName, { server, user: server.getUser('mihai.ionescu') });

test('a failed first load shows its cause, and Retry loads the list', async () => {
  server.addFault({ route: 'GET /approvals', status: 403 });
  await launchAsAdministrator('Approvals');
  await screen.findByText('You don’t have permission to do this');
  server.clearFaults();

  await press('Retry');

  expect(await screen.findByText('Supplier interview')).toBeOnTheScreen();
});

test('a dropped connection keeps the rows under a banner that names the cause', async () => {
  await launchAsAdministrator('Reservations');
  server.addFault({ dropsConnection: true });

  await press('Resource');
  await press('Boardroom', 'radio');

  expect(await screen.findByText('The server is unreachable')).toBeOnTheScreen();
  expect(listRowNames()).toEqual([expect.stringContaining('Boardroom, Ana Pop')]);
});

test('a new reservation is listed even when the list cannot be loaded', async () => {
  await launchAsAdministrator('Reservations');
  await press('Reserve');
  await press('Resource');
  await press('Boardroom', 'radio');
  server.addFault({ route: 'GET /reservations', status: 500 });

  await press('Save');

  expect(await screen.findByText('Mihai Ionescu (you)')).toBeOnTheScreen();
});

test('a 401 on Approve returns to sign-in', async () => {
  await launchAsAdministrator('Approvals');
  server.addFault({ route: APPROVE_ROUTE, status: 401 });

  await press('Approve');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a timeout on Approve keeps the request in the queue', async () => {
  const app = await launchAsAdministrator('Approvals');
  server.addFault({ route: APPROVE_ROUTE, delayMs: 60_000 });

  await press('Approve');
  await app.waitForRequest(APPROVE_ROUTE);
  await app.advanceTime(15_000, { waitsForRequests: false });

  expect(await screen.findByRole('alert', { name: /within 15 seconds/ })).toBeOnTheScreen();
  expect(screen.getByText('Supplier interview')).toBeOnTheScreen();
});

test('a dropped connection on Reject keeps the reason', async () => {
  await launchAsAdministrator('Approvals');
  await press('Reject');
  await fillField('Reason (optional)', 'Booked for an audit');
  server.addFault({ dropsConnection: true });

  await press('Reject request');

  expect(await screen.findByRole('alert', { name: /unreachable/ })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Booked for an audit')).toBeOnTheScreen();
});
