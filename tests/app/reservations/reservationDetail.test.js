import { screen } from '@testing-library/react-native';

import {
  createTeam,
  dropResponsesDuring,
  fetchOwnReservations,
  launchApp,
  openReservation,
  openTab,
  press,
  setUpServer,
} from '../../support';

const server = setUpServer();

async function launchDetail(reservationValues, viewer = 'ana') {
  const team = await createTeam(server);
  await team.createReservation(reservationValues);
  const app = await launchApp({ server, user: team[viewer] });
  await openReservation();
  return { app, ...team };
}

async function openNotification(user) {
  await launchApp({ server, user });
  await openTab('Inbox');
  await press(/Boardroom/);
}

test('a rejected reservation shows the reason', async () => {
  await launchDetail({ status: 'rejected', reason: 'The board meets then' });

  expect(await screen.findByText('The board meets then')).toBeOnTheScreen();
});

test('a cancellation by the operator shows the reason', async () => {
  const { ana, createReservation } = await createTeam(server);
  const { id } = await createReservation({ status: 'approved' });
  await server.runCommand('reservation', 'cancel', String(id), '--reason', 'Water leak');
  await launchApp({ server, user: ana });

  await openReservation();

  expect(await screen.findByText('Water leak')).toBeOnTheScreen();
});

test.each([
  [false, 'Only you and this resource’s administrators see this'],
  [true, 'Everyone in your organisation sees this'],
])(
  'with descriptionShared %s, the description says who reads it',
  async (descriptionShared, text) => {
    await launchDetail({ status: 'approved', description: 'Interview', descriptionShared });

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

test("another member's private description is absent", async () => {
  await launchDetail({ status: 'approved', description: 'Interview' }, 'radu');

  await screen.findByText('History');
  expect(screen.queryByText('Interview')).not.toBeOnTheScreen();
});

test('the history of a reservation made for somebody else names both', async () => {
  const { ana, mihai, resource } = await createTeam(server, { approval: 'automatic' });
  const times = { start: '2027-01-12T08:00:00Z', end: '2027-01-12T09:00:00Z' };
  await mihai.api.post('/reservations', { resourceId: resource.id, ownerId: ana.id, ...times });

  await openNotification(ana);

  await screen.findByText('Requested for Ana Pop');
  expect(screen.getByText(/^Mihai Ionescu · /)).toBeOnTheScreen();
});

test('the history names the reviewer', async () => {
  await launchDetail({ status: 'approved' });

  expect(await screen.findByText(/^Mihai Ionescu · Mon 11 Jan/)).toBeOnTheScreen();
});

test('"Messages" opens the thread of the resource', async () => {
  const { postMessage } = await launchDetail({ status: 'approved' });
  await postMessage('Key is at reception');

  await press('Messages');

  expect(await screen.findByText('Key is at reception')).toBeOnTheScreen();
});

test('"Book again" requests the first free time from the previous start, with the description', async () => {
  const { app, ana, radu, createReservation } = await launchDetail({
    status: 'rejected',
    description: 'Interview',
  });
  await createReservation({ user: radu, status: 'approved' });

  await press('Book again');
  await screen.findByRole('button', { name: 'Start', value: { text: '11:00' } });
  await app.waitForRequests();
  await press('Save');
  await screen.findByText('Request sent');

  expect((await fetchOwnReservations(ana))[1]).toMatchObject({
    start: '2027-01-12T09:00:00Z',
    description: 'Interview',
  });
});

test.each([
  ['another member', 'member'],
  ['an administrator of other resources', 'admin'],
])('a pending request has no actions for %s', async (_, role) => {
  const { createReservation } = await createTeam(server);
  await createReservation();
  const user = await server.createUser({ role });
  await server.createResource({ administrators: role === 'admin' ? [user] : [] });
  await launchApp({ server, user });

  await openReservation();

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^(Save|Cancel|Approve|Book again)/ }),
  ).not.toBeOnTheScreen();
});

test('a reservation that was only listed opens offline', async () => {
  const { ana, createReservation } = await createTeam(server);
  await createReservation({ status: 'approved', description: 'Interview' });
  const app = await launchApp({ server, user: ana });
  await openTab('Reservations');
  await screen.findByRole('button', { name: /^Boardroom, / });
  await app.setConnected(false);

  await press(/^Boardroom, /);

  expect(await screen.findByText('Interview')).toBeOnTheScreen();
  expect(screen.getByText('Offline — showing saved data')).toBeOnTheScreen();
  expect(screen.queryByText(/Invalid Date/i)).not.toBeOnTheScreen();
});

test('a reservation that the user may no longer see is shown as gone', async () => {
  const { radu, resource, createReservation } = await createTeam(server);
  const reservation = await createReservation();
  const app = await launchApp({ server, user: radu });
  await openTab('Reservations');
  await screen.findByRole('button', { name: /^Boardroom, / });
  await app.blockSocket();
  await server.changeStatus(reservation, { resource, status: 'rejected' });

  await press(/^Boardroom, /);

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

describe('after the response to a cancellation was lost', () => {
  beforeEach(async () => {
    const { app } = await launchDetail();
    await press('Cancel reservation');
    await dropResponsesDuring(app, () => press('Yes, cancel it'));
  });

  test('cancelling again reports the success', async () => {
    await press('Yes, cancel it');

    expect(await screen.findByText('Reservation cancelled')).toBeOnTheScreen();
  });

  test('closing the sheet shows the cancelled reservation without a refusal', async () => {
    await press('Close');

    await screen.findByText('History');
    expect(screen.queryByText(/^This reservation was already/)).not.toBeOnTheScreen();
  });
});

describe('from a notification', () => {
  test("the administrator sees the queue's warnings", async () => {
    const { mihai, radu, resource, createReservation } = await createTeam(server);
    const { start, end } = await createReservation();
    await createReservation({ user: radu });
    await server.createBlackout({ resource, start, end, reason: 'Painting' });
    await launchApp({ server, user: mihai });
    await openTab('Inbox');

    await press(/new request, Ana Pop/);

    expect(await screen.findByText('Overlaps 1 other request')).toBeOnTheScreen();
    expect(screen.getByText(/^Closed .*: Painting$/)).toBeOnTheScreen();
  });

  test('the administrator can approve the request', async () => {
    const { mihai, ana, createReservation } = await createTeam(server);
    await createReservation();
    await openNotification(mihai);

    await press('Approve');
    await screen.findByText(/^You · /);

    expect(await fetchOwnReservations(ana)).toMatchObject([{ status: 'approved' }]);
  });

  test("an administrator's own pending request leads on to the form", async () => {
    const { mihai, createReservation } = await createTeam(server);
    await createReservation({ user: mihai });
    await openNotification(mihai);

    await press('Edit or cancel');

    expect(await screen.findByRole('heading', { name: 'Edit reservation' })).toBeOnTheScreen();
  });
});
