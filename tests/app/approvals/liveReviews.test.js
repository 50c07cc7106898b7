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

const server = setUpServer();
let team;
let elena;

beforeEach(async () => {
  team = await createTeam(server);
  elena = await server.createAdministrator();
  await server.assignAdministrator(team.resource, elena);
});

/** The number of requests that `app` sends for Elena's approval of `reservation`. */
async function countRequestsForApproval(app, reservation, waitForResult) {
  await app.waitForRequests();
  const requestCount = app.requests.length;
  await elena.api.post(`/reservations/${reservation.id}/approve`, {});
  await waitForResult();
  await app.advanceTime(1000);
  return app.requests.length - requestCount;
}

test("a colleague's review of a competing request costs the queue two requests", async () => {
  const request = await team.createReservation();
  await team.createReservation({ user: team.radu });
  const app = await launchOnTab('Approvals', { server, user: team.mihai });

  const requestCount = await countRequestsForApproval(app, request, () =>
    screen.findByText('Conflicts with an approved reservation'),
  );

  expect(requestCount).toBe(2);
});

test('with two pages of the queue loaded, a review still costs two requests', async () => {
  const request = await team.createReservation();
  await team.createReservation({ user: team.radu });
  for (const user of [team.ana, team.radu]) {
    await team.createSeries(
      { frequency: 'daily', occurrenceCount: 70 },
      { user, date: '2027-02-01' },
    );
  }
  const app = await launchOnTab('Approvals', { server, user: team.mihai });
  const getQueue = () => screen.UNSAFE_getAllByType(FlatList).at(-1);
  fireEvent(getQueue(), 'endReached');
  await waitFor(() => expect(getQueue().props.data).toHaveLength(4));

  const requestCount = await countRequestsForApproval(app, request, () =>
    screen.findByText('Conflicts with an approved reservation'),
  );

  expect(requestCount).toBe(2);
});

test("a review costs the owner's open series two requests", async () => {
  const { items } = await team.createSeries({ frequency: 'weekly', occurrenceCount: 2 });
  const app = await launchApp({ server, user: team.ana });
  await openReservation(/^Boardroom, .*19 Jan/);
  await press('Recurring reservation');

  const requestCount = await countRequestsForApproval(app, items[0], () =>
    waitFor(() => expect(listRowNames()).toContain('Tue 12 Jan, 10:00 – 11:00, Approved')),
  );

  expect(requestCount).toBe(2);
});

test('a review costs an open detail one request', async () => {
  const request = await team.createReservation();
  const app = await launchApp({ server, user: team.mihai });
  await openReservation();

  const requestCount = await countRequestsForApproval(app, request, () =>
    screen.findByText('Request approved'),
  );

  expect(requestCount).toBe(1);
});

test("a colleague's review clears the request's badge and its local notification", async () => {
  const app = await launchApp({ server, user: team.mihai });
  const request = await team.createReservation();
  await waitFor(() => expect(app.notifications.presented).toHaveLength(1));
  await openTab('Inbox, 1 unread');

  await elena.api.post(`/reservations/${request.id}/approve`, {});

  expect(await findInboxTab(0)).toBeOnTheScreen();
  await waitFor(() => expect(app.notifications.presented).toEqual([]));
});
