import { screen, waitFor } from '@testing-library/react-native';

import {
  createTeam,
  launchApp,
  launchOnTab,
  listRowNames,
  openReservation,
  press,
  setUpServer,
} from '../../support';

const server = setUpServer();
let team;

// Ana holds 12 January from 10:00 to 11:00.
beforeEach(async () => {
  team = await createTeam(server);
  await team.createReservation({ status: 'approved', description: 'Podcast' });
});

function closeResource() {
  const times = { start: '2027-01-12T08:00', end: '2027-01-12T12:00' };
  return server.createBlackout({ resource: team.resource, ...times, reason: 'New carpet' });
}

const waitForRow = (pattern) =>
  waitFor(() => expect(listRowNames()).toEqual([expect.stringMatching(pattern)]));

test('an open list shows the closure on the row', async () => {
  await launchOnTab('Reservations', { server, user: team.ana });

  await closeResource();

  await waitForRow(/11:00, Closed: New carpet, Approved$/);
});

test('removing the blackout clears the closure', async () => {
  const { id } = await closeResource();
  await launchOnTab('Reservations', { server, user: team.ana });

  await team.mihai.api.delete(`/resources/${team.resource.id}/blackouts/${id}`);

  await waitForRow(/11:00, Approved$/);
});

test('the notification opens the reservation with the closure and its reason', async () => {
  await closeResource();
  await launchOnTab('Inbox', { server, user: team.ana });

  await press(/Boardroom: closed during your reservation/);

  expect(await screen.findByText('Closed 08:00 – 12:00: New carpet')).toBeOnTheScreen();
});

test('a suggested time opens the form with that time and the description', async () => {
  await closeResource();
  await launchApp({ server, user: team.ana });
  await openReservation();

  await press('Tomorrow, 12:00');

  await screen.findByRole('button', { name: 'Start', value: { text: '12:00' } });
  expect(screen.getByDisplayValue('Podcast')).toBeOnTheScreen();
});

test('another member sees the closure and is offered no other time', async () => {
  await closeResource();
  await launchApp({ server, user: team.radu });

  await openReservation();

  await screen.findByText('Closed 08:00 – 12:00: New carpet');
  expect(screen.queryByRole('button', { name: 'Book another time' })).not.toBeOnTheScreen();
});

test('the reservation of a deactivated resource offers to find another', async () => {
  await server.runCommand('resource', 'deactivate', 'Boardroom');
  await launchApp({ server, user: team.ana });

  await openReservation();

  await screen.findByText('This resource was taken out of use');
  expect(screen.getByRole('button', { name: 'Find another' })).toBeEnabled();
});
