import { fireEvent, screen, within } from '@testing-library/react-native';

import { createTeam, launchApp, press, setPickerValue, setUpServer } from '../../support';

const server = setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
  await team.createReservation({ date: '2027-01-11', user: team.radu, status: 'approved' });
});

const findLane = () => screen.findByLabelText('Schedule of Boardroom');

async function openSchedule() {
  const app = await launchApp({ server, user: team.ana });
  await press('Schedule', 'radio');
  await findLane();
  return app;
}

test('a lane lists its gaps and reservations in time order', async () => {
  await openSchedule();

  const names = within(await findLane())
    .getAllByRole('button')
    .map(({ props }) => props.accessibilityLabel.replaceAll('\u00a0', ' '));
  expect(names).toEqual([
    'Free until 10:00',
    '10:00 – 11:00, Radu Stan, Approved',
    'Free from 11:00',
  ]);
});

test("today's schedule needs no request beyond those of the list", async () => {
  const app = await openSchedule();

  await app.waitForRequests();

  expect(app.listRequests('GET /availability')).toHaveLength(1);
});

test('a tap on free time opens the form at that half hour', async () => {
  await openSchedule();
  const gap = screen.getByRole('button', { name: 'Free from 11:00' });
  // The gap spans the nine hours from 11:00 to 20:00, so each hour takes 10 points.
  fireEvent(gap, 'layout', { nativeEvent: { layout: { width: 90 } } });

  fireEvent(gap, 'pressIn', { nativeEvent: { locationX: 37 } });
  fireEvent.press(gap);

  expect(await screen.findByRole('button', { name: 'Start' })).toHaveAccessibilityValue({
    text: '14:30',
  });
});

test('a tap on a reservation opens it', async () => {
  await openSchedule();

  await press(/Radu Stan, Approved$/);

  expect(await screen.findByText('View resource')).toBeOnTheScreen();
});

describe('with more overlapping requests than a lane has rows', () => {
  beforeEach(async () => {
    const values = { start: '2027-01-11T14:00', end: '2027-01-11T15:00' };
    for (let count = 0; count < 5; count += 1) {
      await team.createReservation({ ...values, user: team.radu });
    }
    await team.createReservation(values);
    await openSchedule();
  });

  test('the lane draws three of them', async () => {
    expect(within(await findLane()).getAllByRole('button', { name: /Pending$/ })).toHaveLength(3);
  });

  test("the user's own request is among those drawn", () => {
    expect(screen.getByRole('button', { name: /You, Pending$/ })).toBeOnTheScreen();
  });

  test('the others are drawn on demand', async () => {
    await press('Show 3 more requests');

    expect(within(await findLane()).getAllByRole('button', { name: /Pending$/ })).toHaveLength(6);
  });
});

test('any date can be chosen', async () => {
  await team.createReservation({ date: '2027-04-20' });
  await openSchedule();

  await setPickerValue('Choose a date', '2027-04-20');

  expect(await screen.findByRole('button', { name: /You, Pending$/ })).toBeOnTheScreen();
});

test('offline, free time cannot be reserved', async () => {
  const app = await openSchedule();

  await app.setConnected(false);

  expect(screen.getByRole('button', { name: 'Free from 11:00' })).toBeDisabled();
});

test('offline, a day that was never loaded is not shown as free', async () => {
  const app = await openSchedule();
  await app.setConnected(false);

  await press('Tuesday, 12 January', 'radio');

  expect(await screen.findByText(/^Nothing is saved for this screen yet/)).toBeOnTheScreen();
});
