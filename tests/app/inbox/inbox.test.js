import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SectionList } from 'react-native';

import {
  createTeam,
  findInboxTab,
  launchOnTab,
  openTab,
  press,
  setUpServer,
  signIn,
} from '../../support';

const server = setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const launchInbox = (options) =>
  launchOnTab('(Inbox|Notificări)', { server, user: team.ana, ...options });

function insertNotifications(count) {
  return server.query(
    `INSERT INTO notifications (user_id, type, ref_id, resource_id, title, params, created_at)
     SELECT $1, 'message_new', number, $2, 'New message', jsonb_build_object(
       'resourceName', 'Boardroom', 'actorDisplayName', 'Radu', 'preview', 'Note ' || number), $3
     FROM generate_series(1, $4) AS number`,
    [team.ana.id, team.resource.id, new Date().toISOString(), count],
  );
}

describe('tapping a review', () => {
  beforeEach(async () => {
    await team.createReservation({ status: 'approved', description: 'Demo day' });
    await launchInbox();
    await press(/Unread, Boardroom: request approved/);
  });

  test('opens the reservation', async () => {
    expect(await screen.findByText('Demo day')).toBeOnTheScreen();
  });

  test('marks it read', async () => {
    await press('Back');

    expect(await findInboxTab(0)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Unread/ })).not.toBeOnTheScreen();
  });
});

test('tapping a message opens its thread', async () => {
  await team.postMessage('Who has the remote?');
  await launchInbox({ user: team.mihai });

  await press(/Boardroom: new message, Radu Stan: Who has the remote/);

  expect(await screen.findByRole('article', { name: /Who has the remote/ })).toBeOnTheScreen();
});

test('a series is one row that opens the series', async () => {
  await team.createSeries({ frequency: 'weekly', occurrenceCount: 3 });
  await launchInbox({ user: team.mihai });

  await press(/Boardroom: 3 new requests, Ana Pop, Series from Tue 12 Jan/);

  expect(await screen.findByText(/Every week/)).toBeOnTheScreen();
});

test('the review of one date of a series opens that date', async () => {
  const { items } = await team.createSeries({ frequency: 'weekly', occurrenceCount: 3 });
  await server.changeStatus(items[2], { resource: team.resource, status: 'approved' });
  await launchInbox();

  await press(/Boardroom: request approved/);

  expect(await screen.findByText('Tuesday, 26 January')).toBeOnTheScreen();
});

test('a freed time opens the filled form', async () => {
  const taken = await team.createReservation({ user: team.radu, status: 'approved' });
  const { start, end } = taken;
  await team.ana.api.post('/waitlist', { resourceId: team.resource.id, start, end });
  await server.runCommand('reservation', 'cancel', String(taken.id), '--reason', 'Moved');
  await launchInbox();

  await press(/Boardroom: your time is free/);

  await screen.findByRole('button', { name: 'Start', value: { text: '10:00' } });
  expect(screen.getByRole('button', { name: 'End', value: { text: '11:00' } })).toBeOnTheScreen();
});

test('scrolling to the end loads older notifications', async () => {
  await insertNotifications(60);
  await launchInbox();
  await screen.findByText('Radu: Note 60');
  const getList = () => screen.UNSAFE_getAllByType(SectionList).at(-1);

  fireEvent(getList(), 'endReached');

  await waitFor(() => expect(getList().props.sections[0].data).toHaveLength(60));
});

test('Mark all read clears the dots and both badges, older pages included', async () => {
  await insertNotifications(60);
  const app = await launchInbox();
  await waitFor(() => expect(app.notifications.badgeCount).toBe(60));

  await press('Mark all read');

  expect(await findInboxTab(0)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Unread/ })).not.toBeOnTheScreen();
  await waitFor(() => expect(app.notifications.badgeCount).toBe(0));
});

test('Mark all read also marks what the list has not loaded yet', async () => {
  await insertNotifications(1);
  await launchInbox();
  await insertNotifications(2);

  await press('Mark all read');

  await waitFor(async () =>
    expect(await team.ana.api.get('/notifications/unread-count')).toEqual({ unreadCount: 0 }),
  );
});

test('Mark all read dismisses the presented notifications', async () => {
  const app = await launchInbox();
  await team.createReservation({ status: 'approved' });
  await screen.findByText('Boardroom: request approved');
  expect(app.notifications.presented).toHaveLength(1);

  await press('Mark all read');

  await waitFor(() => expect(app.notifications.presented).toEqual([]));
});

test('a poll shows what was read on another device', async () => {
  await team.createReservation({ status: 'approved' });
  const app = await launchInbox();
  await findInboxTab(1);
  const { items } = await team.ana.api.get('/notifications');
  await team.ana.api.post('/notifications/read', { maxId: items[0].id });

  await app.advanceTime(60_000);

  expect(await findInboxTab(0)).toBeOnTheScreen();
});

describe('offline after a restart', () => {
  beforeEach(async () => {
    await team.createReservation({ status: 'approved' });
    const app = await launchInbox();
    await app.setConnected(false);
    await app.relaunch();
    await openTab('Inbox, 1 unread');
  });

  test('the saved rows show under the banner', async () => {
    expect(await screen.findByText('Boardroom: request approved')).toBeOnTheScreen();
    expect(screen.getByText('Offline — showing saved data')).toBeOnTheScreen();
  });

  test('Mark all read is disabled', async () => {
    expect(await screen.findByRole('button', { name: 'Mark all read' })).toBeDisabled();
  });
});

test('the permission card asks for the permission and is then removed', async () => {
  const app = await launchInbox({ permission: 'undetermined' });

  await press('Turn on notifications');

  await waitFor(() => expect(screen.queryByText('Turn on notifications')).not.toBeOnTheScreen());
  expect(app.notifications.permission).toBe('granted');
});

describe('a rejection read in Romanian', () => {
  beforeEach(async () => {
    await team.createReservation({ status: 'rejected', reason: 'The lamp is broken' });
    await launchInbox({ deviceLanguage: 'ro' });
  });

  test('has a Romanian title around the verbatim reason', async () => {
    expect(await screen.findByText('Boardroom: cerere respinsă')).toBeOnTheScreen();
    expect(screen.getByText('„The lamp is broken”')).toBeOnTheScreen();
  });

  test('follows a switch to English', async () => {
    await openTab('Setări');
    await press('English', 'radio');
    await openTab('Inbox');

    expect(await screen.findByText('Boardroom: request rejected')).toBeOnTheScreen();
  });
});

test('after a 401 the next user sees their own older item and nothing of the previous one', async () => {
  await team.createReservation({ user: team.radu, status: 'rejected', reason: 'For Radu' });
  await team.createReservation({ user: team.ana, status: 'rejected', reason: 'For Ana' });
  const app = await launchInbox({ user: team.ana });
  await screen.findByText('“For Ana”');
  await team.ana.api.post('/logout');
  await app.resume();

  await signIn(server, team.radu);
  await openTab('Inbox, 1 unread');

  expect(await screen.findByText('“For Radu”')).toBeOnTheScreen();
  expect(screen.queryByText('“For Ana”')).not.toBeOnTheScreen();
  expect(app.notifications.badgeCount).toBe(1);
});
