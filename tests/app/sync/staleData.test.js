import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '../../../src/navigation/TabBar';
import { createTeam, launchApp, launchOnTab, openTab, setUpServer } from '../../support';

const server = setUpServer();

test('a request that its owner cancels leaves the open queue within a minute', async () => {
  const { mihai, ana, createReservation } = await createTeam(server);
  const request = await createReservation();
  const app = await launchOnTab('Approvals', { server, user: mihai });
  await ana.api.post(`/reservations/${request.id}/cancel`, {});

  await app.advanceTime(60_000);

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('a tab opens offline before its first visit', async () => {
  const { mihai, createReservation } = await createTeam(server);
  await createReservation();
  const app = await launchApp({ server, user: mihai });
  await app.setConnected(false);

  await openTab('Inbox');

  expect(await screen.findByText('Boardroom: new request')).toBeOnTheScreen();
});

test('"No resources assigned" is removed once the operator assigns one', async () => {
  const { resource } = await createTeam(server);
  const victor = await server.createAdministrator();
  const app = await launchOnTab('Approvals', { server, user: victor });
  await screen.findByText('No resources assigned');
  await openTab('Resources');
  await server.assignAdministrator(resource, victor);
  await app.advanceTime(11_000);

  await openTab('Approvals');

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('a promoted member gets the Approvals tab with the first request', async () => {
  const { radu, resource, createReservation } = await createTeam(server);
  await launchApp({ server, user: radu });
  await server.query("UPDATE users SET role = 'admin' WHERE id = $1", [radu.id]);
  await server.assignAdministrator(resource, radu);

  await createReservation();

  expect(await screen.findByRole(TAB_ROLE, { name: 'Approvals' })).toBeOnTheScreen();
});

test('the Inbox moves its rows to Yesterday at midnight', async () => {
  await server.setTime('2027-01-11T23:59');
  const { mihai, createReservation } = await createTeam(server);
  await createReservation();
  const app = await launchOnTab('Inbox', { server, user: mihai });
  await screen.findByRole('heading', { name: 'Today' });

  await app.advanceTime(60_000);

  expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});
