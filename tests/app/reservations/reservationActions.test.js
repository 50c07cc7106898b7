import { fireEvent, screen } from '@testing-library/react-native';

import {
  createTeam,
  dropResponsesDuring,
  fetchOwnReservations,
  fillField,
  launchApp,
  openReservation,
  press,
  setUpServer,
} from '../../support';

const server = setUpServer();

// The clock is set to 09:30.
const STARTING_NOW = { start: '2027-01-11T09:30', end: '2027-01-11T11:00' };

/** Opens Ana's reservation of a Boardroom that approves automatically, as Ana or as `viewer`. */
async function launchInstantBooking({ times, resourceValues, viewer = 'ana' } = {}) {
  const team = await createTeam(server, { approval: 'automatic', ...resourceValues });
  await team.createReservation(times);
  const app = await launchApp({ server, user: team[viewer] });
  await openReservation();
  await screen.findByText('Approved automatically');
  return { app, ...team };
}

const fetchValues = async (user, name) =>
  (await fetchOwnReservations(user)).map((row) => row[name]);

test('an approved reservation has no actions on a resource without release', async () => {
  const { ana, createReservation } = await createTeam(server);
  await createReservation({ status: 'approved' });
  await launchApp({ server, user: ana });

  await openReservation();

  await screen.findByText('History');
  expect(
    screen.queryByRole('button', { name: /^(Release|Extend|Check in)$/ }),
  ).not.toBeOnTheScreen();
});

test('the actions are disabled offline', async () => {
  const { app } = await launchInstantBooking();

  await app.setConnected(false);

  expect(screen.getByRole('button', { name: 'Release' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Extend' })).toBeDisabled();
});

describe('release', () => {
  test('the owner releases after a confirmation', async () => {
    const { ana } = await launchInstantBooking();

    await press('Release');
    await press('Yes, release it');

    await screen.findByRole('button', { name: 'Book again' });
    expect(await fetchValues(ana, 'status')).toEqual(['cancelled']);
  });

  test('an administrator cannot release without a reason', async () => {
    await launchInstantBooking({ viewer: 'mihai' });

    await press('Release');
    await press('Yes, release it');

    expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
  });

  test("an administrator's reason shows on the reservation", async () => {
    await launchInstantBooking({ viewer: 'mihai' });
    await press('Release');
    await fillField('Reason', 'Needed for the audit');

    await press('Yes, release it');

    await screen.findByText('Released by Mihai Ionescu');
    expect(screen.getByText('Needed for the audit')).toBeOnTheScreen();
  });

  test('End now keeps the time already used', async () => {
    const { app, ana } = await launchInstantBooking({ times: STARTING_NOW });
    await server.setTime('2027-01-11T10:00:20');
    await app.resume();

    await press('End now');
    await press('Yes, end it');

    await screen.findByText('Reservation ended');
    expect(await fetchOwnReservations(ana)).toMatchObject([
      { status: 'approved', end: '2027-01-11T08:01:00Z' },
    ]);
  });

  test('after a lost response, the sheet closes on the released reservation', async () => {
    const { app } = await launchInstantBooking();
    await press('Release');

    await dropResponsesDuring(app, () => press('Yes, release it'));

    await screen.findByRole('button', { name: 'Book again' });
    expect(screen.queryByText('Release this reservation?')).not.toBeOnTheScreen();
  });
});

describe('ending a reservation that was extended', () => {
  async function openEndSheet(extensionStatus) {
    const { ana, createReservation } = await createTeam(server, { allowRelease: true });
    await createReservation({ ...STARTING_NOW, status: 'approved' });
    await createReservation({
      start: STARTING_NOW.end,
      end: '2027-01-11T12:00',
      status: extensionStatus,
    });
    await server.setTime('2027-01-11T10:00:20');
    await launchApp({ server, user: ana });
    await press('End now');
    return ana;
  }

  test.each(['approved', 'pending'])('an extension that is %s ends with it', async (status) => {
    const ana = await openEndSheet(status);

    await press('Yes, end it');

    await screen.findByText('Reservation ended');
    expect(await fetchValues(ana, 'status')).toEqual(['approved', 'cancelled']);
  });

  test('the owner can keep the extension', async () => {
    const ana = await openEndSheet('approved');

    await press('Keep 11:00 – 12:00', 'radio');
    await press('Yes, end it');

    await screen.findByText('Reservation ended');
    expect(await fetchValues(ana, 'status')).toEqual(['approved', 'approved']);
  });
});

describe('release of a series', () => {
  let ana;

  beforeEach(async () => {
    const team = await createTeam(server, { approval: 'automatic' });
    await team.createSeries({ frequency: 'weekly', occurrenceCount: 4 });
    ({ ana } = team);
    await launchApp({ server, user: ana });
    await openReservation(/^Boardroom, .*19 Jan/);
  });

  test('one date is released together with the later ones', async () => {
    await press('Release');
    await press('This and 2 later dates', 'radio');
    await press('Release 3 dates');

    await screen.findByText('3 dates released');
    expect(await fetchValues(ana, 'status')).toEqual(['approved', ...Array(3).fill('cancelled')]);
  });

  test('the series screen releases every remaining date', async () => {
    await press('Recurring reservation');

    await press('Release 4 remaining dates');
    await press('Release 4 dates');

    await screen.findByText('4 dates released');
    expect(await fetchValues(ana, 'status')).toEqual(Array(4).fill('cancelled'));
  });
});

describe('extension', () => {
  test('the chosen length is reserved after the end', async () => {
    const { ana } = await launchInstantBooking();

    await press('Extend');
    await press('+30 min', 'radio');
    await press('Extend until 11:30');

    await screen.findByText('Extended until 11:30');
    expect(await fetchValues(ana, 'end')).toEqual(['2027-01-12T09:00:00Z', '2027-01-12T09:30:00Z']);
  });

  test('nothing is offered when the next reservation adjoins', async () => {
    const { radu, createReservation } = await launchInstantBooking();
    await createReservation({ user: radu, start: '2027-01-12T11:00', end: '2027-01-12T12:00' });

    await press('Extend');

    expect(await screen.findByText('It can’t be extended')).toBeOnTheScreen();
  });

  test('Close is disabled during the request', async () => {
    const { app } = await launchInstantBooking();
    await press('Extend');
    app.holdWrites();

    await press('Extend until 11:15');

    expect(screen.getByRole('button', { name: 'Close' })).toBeDisabled();
  });

  test('a refusal is shown although Close was pressed during the request', async () => {
    const { app, radu, createReservation } = await launchInstantBooking();
    await press('Extend');
    const releaseWrites = app.holdWrites();
    await press('Extend until 11:15');
    await createReservation({ user: radu, start: '2027-01-12T11:10', end: '2027-01-12T12:00' });

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    await releaseWrites();

    expect(await screen.findByText('It can’t be extended')).toBeOnTheScreen();
  });

  test('pressing again after a lost response extends once', async () => {
    const { app, ana } = await launchInstantBooking();
    await press('Extend');
    await screen.findByText('+15 min');
    await dropResponsesDuring(app, () => press('Extend until 11:15'));

    await press(/^Extend until/);

    await screen.findByText('Extended until 11:15');
    expect(await fetchOwnReservations(ana)).toHaveLength(2);
  });
});

describe('check-in', () => {
  const resourceValues = { checkInMinutes: 15 };

  test('the owner checks in', async () => {
    await launchInstantBooking({ resourceValues, times: STARTING_NOW });
    await screen.findByText('Check in by 09:45');

    await press('Check in');

    expect(await screen.findByText('Checked in at 09:30')).toBeOnTheScreen();
  });

  test('a check-in whose response was lost is not reported as a failure', async () => {
    const { app } = await launchInstantBooking({ resourceValues, times: STARTING_NOW });
    app.loseNextResponse('POST');

    await press('Check in');

    await screen.findByText('Checked in at 09:30');
    expect(screen.queryByText('The server is unreachable')).not.toBeOnTheScreen();
  });

  test('it is not offered before it opens', async () => {
    await launchInstantBooking({ resourceValues });

    expect(screen.queryByRole('button', { name: 'Check in' })).not.toBeOnTheScreen();
  });
});
