import { screen, waitFor } from '@testing-library/react-native';

import { pollInBackground } from '../../../src/sync/pollInBackground';
import {
  createTeam,
  launchApp,
  launchOnTab,
  listRowNames,
  openTab,
  press,
  setUpServer,
} from '../../support';
import { listRoutesDuring } from './listRoutesDuring';

const REVIEW_ROUTES = ['GET /notifications', 'GET /reservations'];

const server = setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const approveRequest = (reservation) =>
  team.mihai.api.post(`/reservations/${reservation.id}/approve`, {});

describe("another member's reservation", () => {
  let reservation;
  beforeEach(async () => {
    reservation = await team.createReservation();
    await launchOnTab('Reservations', { server, user: team.radu });
  });

  test('shows its new time after an edit', async () => {
    const { id, start, version } = reservation;
    await team.ana.api.put(`/reservations/${id}`, { start, end: '2027-01-12T09:45:00Z', version });
    await waitFor(() => expect(listRowNames()).toEqual([expect.stringContaining('11:45')]));
  });

  test('leaves the list when it is cancelled', async () => {
    await team.ana.api.post(`/reservations/${reservation.id}/cancel`, {});
    expect(await screen.findByText('No reservations in this period.')).toBeOnTheScreen();
  });
});

test.each([
  ['Resources', () => {}],
  ['a resource', () => press('Boardroom')],
  ['a search for another day', () => press('Find a free resource')],
  ['Reservations', () => openTab('Reservations')],
  ['Inbox', () => openTab('Inbox')],
])('a review costs two requests on %s', async (_, openScreen) => {
  const reservation = await team.createReservation({ date: '2027-01-14' });
  const app = await launchApp({ server, user: team.ana });
  await openScreen();

  const routes = await listRoutesDuring(app, async () => {
    await approveRequest(reservation);
    await waitFor(() => expect(app.notifications.presented).toHaveLength(1));
  });

  expect(routes).toEqual(REVIEW_ROUTES);
});

test('a review of a past request costs two requests on Past', async () => {
  const reservation = await team.createReservation();
  await server.setTime('2027-01-13T09:00');
  const app = await launchOnTab('Reservations', { server, user: team.ana });
  await press('My past and later reservations');
  await press('Past', 'radio');

  const routes = await listRoutesDuring(app, async () => {
    await approveRequest(reservation);
    await waitFor(() => expect(listRowNames()).toEqual([expect.stringMatching(/Approved$/)]));
  });

  expect(routes).toEqual(REVIEW_ROUTES);
});

test('a review during the poll for another one reloads no list', async () => {
  const first = await team.createReservation();
  const second = await team.createReservation({ date: '2027-01-13' });
  const app = await launchOnTab('Reservations', { server, user: team.ana });
  const isApproved = (name) => name.endsWith('Approved');
  let releasePoll;
  const pollRelease = new Promise((resolve) => (releasePoll = resolve));
  const holdPoll = jest.fn(() => pollRelease);
  app.interceptResponses(({ url }) => (url.includes('/notifications') ? holdPoll() : undefined));

  const routes = await listRoutesDuring(app, async () => {
    await approveRequest(first);
    await waitFor(() => expect(holdPoll).toHaveBeenCalled());
    await approveRequest(second);
    await waitFor(() => expect(listRowNames().filter(isApproved)).toHaveLength(2));
    releasePoll();
  });

  expect(routes).toEqual([...REVIEW_ROUTES, ...REVIEW_ROUTES].sort());
});

test('an idle minute on a resource costs one request', async () => {
  const app = await launchApp({ server, user: team.ana });
  await app.advanceTime(1000);
  await press('Boardroom');

  const routes = await listRoutesDuring(app, () => app.advanceTime(61_000));

  expect(routes).toEqual(['GET /notifications']);
});

test('a change during a break of the socket shows when it reconnects', async () => {
  const app = await launchOnTab('Reservations', { server, user: team.radu });
  app.dropSockets();
  await team.createReservation();

  await app.advanceTime(2000);

  expect(listRowNames()).toHaveLength(1);
});

describe('offline after the background task delivered an approval', () => {
  beforeEach(async () => {
    const reservation = await team.createReservation();
    const app = await launchApp({ server, user: team.ana });
    await app.setAppState('background');
    await approveRequest(reservation);
    await pollInBackground(app.services);
    await app.setConnected(false);
    await app.setAppState('active');
  });

  test('the Inbox lists it', async () => {
    await openTab('Inbox');
    expect(await screen.findByText('Boardroom: request approved')).toBeOnTheScreen();
  });

  test('the reservation reads Approved', async () => {
    await openTab('Reservations');
    await waitFor(() => expect(listRowNames()).toEqual([expect.stringMatching(/Approved$/)]));
  });
});

test('a cancellation removes the reminder although no list can be reloaded', async () => {
  const { id } = await team.createReservation({ status: 'approved' });
  const app = await launchApp({ server, user: team.ana });
  app.interceptResponses(({ url }) => {
    if (url.includes('/reservations')) throw new Error('fetch failed: Connection reset');
  });

  await server.runCommand('reservation', 'cancel', String(id), '--reason', 'Flooded');

  await waitFor(() => expect(app.notifications.scheduled).toEqual([]));
});

test("offline, the member's reservation beyond the first 100 is listed", async () => {
  await team.createSeries({ frequency: 'daily', occurrenceCount: 104 }, { user: team.radu });
  await team.createReservation({ date: '2027-06-01' });
  const app = await launchApp({ server, user: team.ana });
  await app.setConnected(false);

  await openTab('Reservations');
  await press('My past and later reservations');

  await waitFor(() => expect(listRowNames()).toContainEqual(expect.stringContaining('Jun')));
});
