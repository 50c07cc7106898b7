import { screen } from '@testing-library/react-native';

import { openTab, press, setUpServer } from '../support';
import { createTeam, launchOnTab, listRowNames } from '../support/reservationLists';

const server = setUpServer();

test('check 7: Administrator scope', async () => {
  const { mihai, reserve } = await createTeam(server);
  const otherResource = await server.createResource({ name: 'Projector' });
  await reserve('2027-01-12');
  await reserve('2027-01-12', { resource: otherResource });

  await launchOnTab('Approvals', { server, user: mihai });

  expect(await screen.findByText(/^Boardroom · /)).toBeOnTheScreen();
  expect(screen.queryByText(/Projector/)).not.toBeOnTheScreen();
});

test('check 10: Filters', async () => {
  const { ana, radu, reserve } = await createTeam(server);
  await reserve('2027-01-25');
  await reserve('2027-01-25', { user: radu });
  await reserve('2027-02-15');
  const app = await launchOnTab('Reservations', { server, user: ana });

  await press('1 month', 'radio');
  await press('Mine', 'checkbox');
  await app.waitForRequests();

  expect(listRowNames()).toEqual(['Boardroom, Ana Pop (you), Mon 25 Jan, 10:00 – 11:00, Pending']);
});

test('check 12: Offline', async () => {
  const { ana, reserve } = await createTeam(server);
  await reserve('2027-01-12');
  const app = await launchOnTab('Reservations', { server, user: ana });
  await openTab('Settings');

  await app.setConnected(false);
  await openTab('Reservations');

  expect(await screen.findByText('Offline — showing saved data')).toBeOnTheScreen();
  expect(listRowNames()).toEqual(['Boardroom, Ana Pop (you), Tue 12 Jan, 10:00 – 11:00, Pending']);
  expect(screen.getByRole('button', { name: 'Reserve' })).toBeDisabled();
});
