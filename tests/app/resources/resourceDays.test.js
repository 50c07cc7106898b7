import { fireEvent, screen } from '@testing-library/react-native';

import { createTeam, press, setUpServer } from '../../support';
import { launchOnRoom, launchWithRoomListed } from './launchOnRoom';

const server = setUpServer();

test('an overnight reservation is listed under both of its days', async () => {
  await server.setTime('2027-02-05T09:00');
  const team = await createTeam(server, { maxBookingMinutes: 600 });
  await team.createReservation({
    user: team.mihai,
    start: '2027-02-05T22:00',
    end: '2027-02-06T06:00',
    status: 'approved',
  });
  await launchOnRoom(server, team.ana);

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
  await launchOnRoom(server, team.ana);

  expect(screen.getByText('Repainting')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Tomorrow, Free/ })).not.toBeOnTheScreen();
});

describe('with a weekly quota of 150 minutes', () => {
  async function openRoomAfterBooking(end) {
    const team = await createTeam(server, { maxBookingMinutes: 180, weeklyQuotaMinutes: 150 });
    await team.createReservation({ start: '2027-01-14T10:00', end: `2027-01-14T${end}` });
    await launchOnRoom(server, team.ana);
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

test('the days that show while the list scrolls to the next week are not selected', async () => {
  const team = await createTeam(server);
  await launchOnRoom(server, team.ana);
  const reportVisibleDays = (...dates) =>
    fireEvent(screen.getByRole('heading', { name: 'Today' }), 'viewableItemsChanged', {
      viewableItems: dates.map((date) => ({ item: { date } })),
    });
  await press('Next week');

  reportVisibleDays('2027-01-18');
  reportVisibleDays('2027-01-17');

  expect(screen.getByRole('radio', { name: 'Monday, 18 January' })).toBeChecked();
});

test('paging past the loaded days loads the following weeks', async () => {
  const team = await createTeam(server);
  await team.createReservation({ date: '2027-02-09' });
  await launchOnRoom(server, team.ana);

  for (let weekIndex = 0; weekIndex < 4; weekIndex += 1) await press('Next week');

  expect(
    await screen.findByRole('radio', {
      name: 'Tuesday, 9 February',
      value: { text: 'Has reservations' },
    }),
  ).toBeOnTheScreen();
});

describe('offline after a restart', () => {
  beforeEach(async () => {
    const app = await launchOnRoom(server, (await createTeam(server)).ana);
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
  const app = await launchWithRoomListed(server, team.ana);
  await app.setConnected(false);

  await press('Boardroom');

  expect(await screen.findByText(/^Nothing is saved for this screen yet/)).toBeOnTheScreen();
  expect(screen.queryByText('Free all day')).not.toBeOnTheScreen();
});
