// The twelve acceptance checks of the specification, in its order and with its names.
import { screen, waitFor, within } from '@testing-library/react-native';

import openApi from '../../server/openapi.json';
import {
  createTeam,
  fillField,
  findInboxTab,
  launchApp,
  launchOnTab,
  listRowNames,
  openNewForm,
  openReservation,
  openTab,
  openThread,
  press,
  setPickerValue,
  setTimes,
  setUpServer,
  testConnection,
} from '../support';

const server = setUpServer();

test('check 1: Refuse plain HTTP', async () => {
  const app = await launchApp({ server });

  await testConnection('http://example.test');

  expect(await screen.findByText('Only HTTPS addresses are allowed')).toBeOnTheScreen();
  expect(app.requests).toEqual([]);
});

test('check 2: Test connection', async () => {
  await launchApp({ server });

  await testConnection(server.url);

  expect(await screen.findByText(`Connected: server v${openApi.info.version}`)).toBeOnTheScreen();
});

test('check 3: Maximum length', async () => {
  const { ana } = await createTeam(server, { maxBookingMinutes: 120 });
  const app = await launchApp({ server, user: ana });
  await openNewForm();

  await setTimes('2027-01-12', '10:00', '12:01');
  await press('Save');
  await app.waitForRequests();

  expect(screen.getByText('Too long: the limit is 120 minutes')).toBeOnTheScreen();
  expect(app.listRequests('POST /reservations')).toEqual([]);

  await setPickerValue('End', '12:00');
  await press('Save');

  expect(
    await screen.findByRole('button', { name: /10:00\s–\s12:00, Pending$/ }),
  ).toBeOnTheScreen();
});

test('check 4: Approved overlap', async () => {
  const { ana, radu, createReservation } = await createTeam(server);
  await createReservation({ user: radu, status: 'approved' });
  const app = await launchApp({ server, user: ana });
  await openNewForm();

  await setTimes('2027-01-12', '10:30', '11:30');
  await press('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Overlaps an approved reservation');
  expect(app.listRequests('POST /reservations')).toHaveLength(1);
});

test('check 5: Edit while pending', async () => {
  const { ana, createReservation } = await createTeam(server);
  await createReservation();
  await launchApp({ server, user: ana });
  await openReservation();

  await setPickerValue('End', '11:45');
  await press('Save');

  expect(
    await screen.findByRole('button', { name: /10:00\s–\s11:45, Pending$/ }),
  ).toBeOnTheScreen();
});

test('check 6: No edit after review', async () => {
  const { ana, createReservation } = await createTeam(server);
  await createReservation({ status: 'approved' });
  await launchApp({ server, user: ana });

  await openReservation();

  expect(await screen.findByText('Request approved')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^(Save|Start|End|Edit|Cancel)/ }),
  ).not.toBeOnTheScreen();
});

test('check 7: Administrator scope', async () => {
  const { mihai, createReservation } = await createTeam(server);
  const administrators = [await server.createAdministrator()];
  await createReservation();
  await createReservation({
    resource: await server.createResource({ name: 'Projector', administrators }),
  });

  await launchOnTab('Approvals', { server, user: mihai });

  expect(await screen.findByText(/^Boardroom · /)).toBeOnTheScreen();
  expect(screen.queryByText(/Projector/)).not.toBeOnTheScreen();
});

test('check 8: Rejection notice', async () => {
  const { ana, resource, createReservation } = await createTeam(server);
  const reservation = await createReservation();
  const app = await launchOnTab('Inbox', { server, user: ana });
  await screen.findByText('No notifications yet');
  await findInboxTab(0);
  await app.blockSocket();

  const reason = 'The lamp is being replaced';
  await server.changeStatus(reservation, { resource, status: 'rejected', reason });
  await app.advanceTime(60_000);

  const row = await screen.findByRole('button', { name: /Unread, Boardroom: request rejected/ });
  expect(within(row).getByText(`“${reason}”`)).toBeOnTheScreen();
  expect(await findInboxTab(1)).toBeOnTheScreen();
});

test('check 9: Message marking', async () => {
  const { ana, radu, createReservation } = await createTeam(server);
  await createReservation({ user: ana });
  await createReservation({ user: radu });

  await launchApp({ server, user: ana });
  await openThread();
  await fillField('Message', 'Key is at reception');
  await press('Send');
  const ownMessage = await screen.findByRole('article', { name: /Key is at reception/ });
  expect(ownMessage).toHaveStyle({ justifyContent: 'flex-end' });
  expect(within(ownMessage).getByText('Sent')).toBeOnTheScreen();

  await launchApp({ server, user: radu });
  await openThread();
  const receivedMessage = await screen.findByRole('article', { name: /Key is at reception/ });
  expect(receivedMessage).toHaveStyle({ justifyContent: 'flex-start' });
  expect(within(receivedMessage).getByText('Ana Pop')).toBeOnTheScreen();
  expect(within(receivedMessage).queryByText('Sent')).not.toBeOnTheScreen();
});

test('check 10: Filters', async () => {
  const { ana, radu, createReservation } = await createTeam(server);
  await createReservation({ date: '2027-01-25' });
  await createReservation({ date: '2027-01-25', user: radu });
  await createReservation({ date: '2027-02-15' });
  const app = await launchOnTab('Reservations', { server, user: ana });
  await press('3 months', 'radio');
  await waitFor(() => expect(listRowNames()).toHaveLength(3));

  await press('1 month', 'radio');
  await press('Mine', 'checkbox');
  await app.waitForRequests();

  expect(listRowNames()).toEqual(['Boardroom, Ana Pop (you), Mon 25 Jan, 10:00 – 11:00, Pending']);
});

test('check 11: Language persists', async () => {
  const app = await launchOnTab('Settings', { server, user: await server.createUser() });
  await press('Română', 'radio');

  await app.relaunch();

  expect(await screen.findByRole('heading', { name: 'Resurse' })).toBeOnTheScreen();
});

test('check 12: Offline', async () => {
  const { ana, createReservation } = await createTeam(server);
  await createReservation();
  const app = await launchOnTab('Reservations', { server, user: ana });
  await openTab('Settings');

  await app.setConnected(false);
  await openTab('Reservations');

  expect(await screen.findByText('Offline — showing saved data')).toBeOnTheScreen();
  expect(listRowNames()).toEqual(['Boardroom, Ana Pop (you), Tue 12 Jan, 10:00 – 11:00, Pending']);
  expect(screen.getByRole('button', { name: 'Reserve' })).toBeDisabled();
});
