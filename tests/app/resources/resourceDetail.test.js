import { fireEvent, screen } from '@testing-library/react-native';

import { createTeam, fetchOwnReservations, launchApp, press, setUpServer } from '../../support';

const server = setUpServer();
const BACKGROUND_PATH_PATTERN = /^\/(notifications|ws)/;

async function launchWithRoomListed(user) {
  const app = await launchApp({ server, user });
  await screen.findByText('Boardroom');
  await app.waitForRequests();
  return app;
}

async function openRoom(user) {
  const app = await launchWithRoomListed(user);
  await press('Boardroom');
  await screen.findByRole('heading', { name: 'Tomorrow' });
  return app;
}

test('the resource, a free gap and Save request a slot within the maximum', async () => {
  const team = await createTeam(server, { maxBookingMinutes: 45 });
  await team.createReservation({
    user: team.mihai,
    start: '2027-01-11T10:30',
    end: '2027-01-11T11:00',
    status: 'approved',
  });
  await openRoom(team.ana);

  await press('Today, Free from 11:00');
  await press('Save');

  await screen.findByRole('checkbox', { name: 'Mine', checked: true });
  expect(await fetchOwnReservations(team.ana)).toMatchObject([
    { start: '2027-01-11T09:00:00Z', end: '2027-01-11T09:45:00Z', status: 'pending' },
  ]);
});

test('opening a resource costs two requests', async () => {
  const team = await createTeam(server);
  const app = await launchWithRoomListed(team.ana);
  const launchRequestCount = app.requests.length;

  await press('Boardroom');
  await screen.findByRole('heading', { name: 'Tomorrow' });

  const paths = app.requests
    .slice(launchRequestCount)
    .map(({ url }) => new URL(url).pathname)
    .filter((path) => !BACKGROUND_PATH_PATTERN.test(path));
  expect(paths.sort()).toEqual(['/availability', '/reservations']);
});

test('the reviewers and every rule that is on are shown', async () => {
  const team = await createTeam(server, {
    openingHours: [{ weekdays: [1, 2, 3, 4, 5], opensAt: '08:00', closesAt: '18:00' }],
    bufferMinutes: 15,
    maxAdvanceDays: 30,
    weeklyQuotaMinutes: 360,
  });
  await openRoom(team.ana);

  expect(screen.getByText('Reviewed by Mihai Ionescu')).toBeOnTheScreen();
  expect(screen.getByText(/^Mon–Fri 08:00 – 18:00/)).toBeOnTheScreen();
  expect(screen.getByText('15 min between reservations')).toBeOnTheScreen();
  expect(screen.getByText('Book up to 30 days ahead')).toBeOnTheScreen();
  expect(screen.getByText('Up to 6 h a week per person')).toBeOnTheScreen();
});

test('an overnight reservation is listed under both of its days', async () => {
  await server.setTime('2027-02-05T09:00');
  const team = await createTeam(server, { maxBookingMinutes: 600 });
  await team.createReservation({
    user: team.mihai,
    start: '2027-02-05T22:00',
    end: '2027-02-06T06:00',
    status: 'approved',
  });
  await openRoom(team.ana);

  expect(screen.getAllByRole('button', { name: /^Mihai Ionescu, .*Approved$/ })).toHaveLength(2);
});

test('a blackout shows its reason and leaves no gap', async () => {
  const team = await createTeam(server);
  await server.createBlackout({
    resource: team.resource,
    start: '2027-01-12T00:00',
    end: '2027-01-13T00:00',
    reason: 'Repainting',
  });
  await openRoom(team.ana);

  expect(screen.getByText('Repainting')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Tomorrow, Free/ })).not.toBeOnTheScreen();
});

test('Reserve opens the form on the selected day', async () => {
  const team = await createTeam(server);
  await openRoom(team.ana);
  await press('Next week');
  await press('Wednesday, 20 January', 'radio');

  await press('Reserve');

  expect(await screen.findByRole('button', { name: 'Date' })).toHaveAccessibilityValue({
    text: 'Wednesday, 20 January',
  });
});

test('Reserve on a closed day opens the form on the next free time', async () => {
  const team = await createTeam(server);
  await server.createBlackout({
    resource: team.resource,
    start: '2027-01-12T00:00',
    end: '2027-01-13T11:00',
  });
  await openRoom(team.ana);
  await press('Tuesday, 12 January', 'radio');

  await press('Reserve');
  await press('Save');

  await screen.findByText('Request sent');
  expect(await fetchOwnReservations(team.ana)).toMatchObject([{ start: '2027-01-13T09:00:00Z' }]);
});

test('the days that show while the list scrolls to the next week are not selected', async () => {
  const team = await createTeam(server);
  await openRoom(team.ana);
  const reportVisibleDays = (...dates) =>
    fireEvent(screen.getByRole('heading', { name: 'Today' }), 'viewableItemsChanged', {
      viewableItems: dates.map((date) => ({ item: { date } })),
    });
  await press('Next week');

  reportVisibleDays('2027-01-18');
  reportVisibleDays('2027-01-17');

  expect(screen.getByRole('radio', { name: 'Monday, 18 January' })).toBeChecked();
});

describe('with a weekly quota of 150 minutes', () => {
  async function openRoomAfterBooking(end) {
    const team = await createTeam(server, { maxBookingMinutes: 180, weeklyQuotaMinutes: 150 });
    await team.createReservation({ start: '2027-01-14T10:00', end: `2027-01-14T${end}` });
    await openRoom(team.ana);
  }

  test('each day shows what is left', async () => {
    await openRoomAfterBooking('12:00');

    expect(screen.getAllByText('30 min left for the week')[0]).toBeOnTheScreen();
  });

  test('a week that has used it up offers no gap', async () => {
    await openRoomAfterBooking('12:30');

    expect(screen.queryByRole('button', { name: /^Tomorrow, Free/ })).not.toBeOnTheScreen();
  });
});

describe('limited to a group that the member is not in', () => {
  async function openRestrictedRoom() {
    const allowedGroups = [await server.createGroup({ name: 'Trained' })];
    await openRoom((await createTeam(server, { allowedGroups })).ana);
  }

  test('the resource gives the reason and whom to ask', async () => {
    await openRestrictedRoom();

    expect(
      screen.getByText('Only members of the group Trained can reserve this'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Ask Mihai Ionescu for access.')).toBeOnTheScreen();
  });

  test('Reserve and the gaps are disabled', async () => {
    await openRestrictedRoom();

    expect(screen.getByRole('button', { name: 'Reserve' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Tomorrow, Free all day' })).toBeDisabled();
  });
});

test('paging past the loaded days loads the following weeks', async () => {
  const team = await createTeam(server);
  await team.createReservation({ date: '2027-02-09' });
  await openRoom(team.ana);

  for (let weekIndex = 0; weekIndex < 4; weekIndex += 1) await press('Next week');

  expect(
    await screen.findByRole('radio', {
      name: 'Tuesday, 9 February',
      value: { text: 'Has reservations' },
    }),
  ).toBeOnTheScreen();
});

test('a favourite whose response was lost shows as one when the server answers again', async () => {
  const team = await createTeam(server);
  const app = await openRoom(team.ana);
  app.loseNextResponse('PUT');

  await press('Add to favourites');
  await app.advanceTime(2000);

  expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
});

describe('offline after a restart', () => {
  beforeEach(async () => {
    const app = await openRoom((await createTeam(server)).ana);
    await app.setConnected(false);
    await app.relaunch();
    await press('Boardroom');
    await screen.findByRole('heading', { name: 'Tomorrow' });
  });

  test('the days are marked as saved and incomplete', () => {
    expect(screen.getByText('Offline — showing saved data')).toBeOnTheScreen();
    expect(screen.getByText('Later days will load when the server answers.')).toBeOnTheScreen();
  });

  test('Reserve and the gaps are disabled', () => {
    expect(screen.getByRole('button', { name: 'Tomorrow, Free all day' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Reserve' })).toBeDisabled();
  });
});

test('offline, days that were never loaded are not shown as free', async () => {
  const team = await createTeam(server);
  const app = await launchWithRoomListed(team.ana);
  await app.setConnected(false);

  await press('Boardroom');

  expect(await screen.findByText(/^Nothing is saved for this screen yet/)).toBeOnTheScreen();
  expect(screen.queryByText('Free all day')).not.toBeOnTheScreen();
});

test('a resource that was deactivated says that it is gone', async () => {
  const team = await createTeam(server);
  await launchWithRoomListed(team.ana);
  await server.query('UPDATE resources SET active = false');

  await press('Boardroom');

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
