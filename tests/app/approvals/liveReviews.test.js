import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import {
  createTeam,
  findInboxTab,
  launchApp,
  launchOnTab,
  listRowNames,
  openReservation,
  openTab,
  press,
  setUpServer,
} from '../../support';
import { listRoutesDuring } from '../sync/listRoutesDuring';

const server = setUpServer();
let team;
let elena;

beforeEach(async () => {
  team = await createTeam(server);
  elena = await server.createAdministrator();
  await server.assignAdministrator(team.resource, elena);
});

const CONFLICT = 'Conflicts with an approved reservation';
const OVERLAP = 'Overlaps 1 other request';

const approveRequest = ({ id }) => elena.api.post(`/reservations/${id}/approve`, {});
const getQueue = () => screen.UNSAFE_getAllByType(FlatList).at(-1);

function moveRequest({ id }, date) {
  const interval = { start: `${date}T10:30:00+02:00`, end: `${date}T11:30:00+02:00` };
  return team.ana.api.put(`/reservations/${id}`, interval);
}

/** Adds 140 requests, which fill the first page of the queue and begin the second. */
async function fillFirstPage() {
  for (const user of [team.ana, team.radu]) {
    const date = user === team.ana ? '2027-02-01' : '2027-05-01';
    await team.createSeries({ frequency: 'daily', occurrenceCount: 70 }, { user, date });
  }
}

describe('with two pages of the queue loaded', () => {
  let app;
  let request;

  beforeEach(async () => {
    request = await team.createReservation();
    await team.createReservation({ user: team.radu });
    await fillFirstPage();
    app = await launchOnTab('Approvals', { server, user: team.mihai });
    fireEvent(getQueue(), 'endReached');
    await waitFor(() => expect(getQueue().props.data).toHaveLength(4));
  });

  test("a colleague's approval flags the competitor with one request", async () => {
    const routes = await listRoutesDuring(app, async () => {
      await approveRequest(request);
      await screen.findByText(CONFLICT);
    });

    expect(routes).toEqual(['GET /approvals']);
  });

  test("the user's own approval flags the competitor with one more request", async () => {
    const routes = await listRoutesDuring(app, async () => {
      fireEvent.press(screen.getAllByRole('button', { name: 'Approve' })[0]);
      await screen.findByText(CONFLICT);
    });

    expect(routes).toEqual(['GET /approvals', `POST /reservations/${request.id}/approve`]);
  });

  test('a new request is listed and counted with two requests', async () => {
    const routes = await listRoutesDuring(app, async () => {
      await team.createReservation();
      await screen.findAllByText('Overlaps 2 other requests');
    });

    expect(routes).toEqual(['GET /approvals', 'GET /notifications']);
    expect(getQueue().props.data).toHaveLength(5);
  });

  test('an edit clears the warning at the previous time with one request', async () => {
    const routes = await listRoutesDuring(app, async () => {
      await moveRequest(request, '2027-01-20');
      await screen.findByText('Boardroom · 10:30 – 11:30');
    });

    expect(routes).toEqual(['GET /approvals']);
    expect(screen.queryByText(OVERLAP)).not.toBeOnTheScreen();
  });
});

test('an edit of a request that no list has loaded clears the warning at its previous time', async () => {
  await team.createReservation({ user: team.radu, date: '2027-09-01' });
  await fillFirstPage();
  const request = await team.createReservation({ date: '2027-09-01' });
  await launchOnTab('Approvals', { server, user: team.mihai });
  await screen.findByText(OVERLAP);

  await moveRequest(request, '2027-10-01');

  await waitFor(() => expect(screen.queryByText(OVERLAP)).not.toBeOnTheScreen());
});

test("a colleague's review lowers the badge without a poll when the inbox has not loaded it", async () => {
  const request = await team.createReservation();
  await server.query(
    `INSERT INTO notifications (user_id, type, ref_id, resource_id, title, params, read_at)
     SELECT user_id, type, ref_id, resource_id, title, params, created_at
     FROM notifications, generate_series(1, 50) WHERE user_id = $1`,
    [team.mihai.id],
  );
  const app = await launchApp({ server, user: team.mihai });
  await findInboxTab(1);

  const routes = await listRoutesDuring(app, async () => {
    await approveRequest(request);
    await findInboxTab(0);
  });

  expect(routes).toEqual(['GET /approvals']);
});

test("without a socket, the user's own approval flags the competitor", async () => {
  await team.createReservation();
  await team.createReservation({ user: team.radu });
  const app = await launchOnTab('Approvals', { server, user: team.mihai });
  await app.blockSocket();

  fireEvent.press(screen.getAllByRole('button', { name: 'Approve' })[0]);

  expect(await screen.findByText(CONFLICT)).toBeOnTheScreen();
});

test('a competing request is flagged on an open detail with two requests', async () => {
  await team.createReservation();
  const app = await launchApp({ server, user: team.mihai });
  await openReservation();

  const routes = await listRoutesDuring(app, async () => {
    await team.createReservation({ user: team.radu });
    await screen.findByText(OVERLAP);
  });

  expect(routes).toEqual(['GET /approvals', 'GET /notifications']);
});

test("a review costs the owner's open series two requests", async () => {
  const { items } = await team.createSeries({ frequency: 'weekly', occurrenceCount: 2 });
  const app = await launchApp({ server, user: team.ana });
  await openReservation(/^Boardroom, .*19 Jan/);
  await press('Recurring reservation');

  const routes = await listRoutesDuring(app, async () => {
    await approveRequest(items[0]);
    await waitFor(() => expect(listRowNames()).toContain('Tue 12 Jan, 10:00 – 11:00, Approved'));
  });

  expect(routes).toHaveLength(2);
});

test('a review costs an open detail one request', async () => {
  const request = await team.createReservation();
  const app = await launchApp({ server, user: team.mihai });
  await openReservation();

  const routes = await listRoutesDuring(app, async () => {
    await approveRequest(request);
    await screen.findByText('Request approved');
  });

  expect(routes).toHaveLength(1);
});

test("a colleague's review clears the request's badge and its local notification", async () => {
  const app = await launchApp({ server, user: team.mihai });
  const request = await team.createReservation();
  await waitFor(() => expect(app.notifications.presented).toHaveLength(1));
  await openTab('Inbox, 1 unread');

  await approveRequest(request);

  expect(await findInboxTab(0)).toBeOnTheScreen();
  await waitFor(() => expect(app.notifications.presented).toEqual([]));
});
