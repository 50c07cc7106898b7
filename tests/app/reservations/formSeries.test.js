import { screen } from '@testing-library/react-native';

import {
  createTeam,
  fetchOwnReservations,
  launchApp,
  openNewForm,
  openReservation,
  press,
  setPickerValue,
  setTimes,
  setUpServer,
} from '../../support';

const server = setUpServer();

async function launchRepeatSheet({
  date = '2027-01-12',
  frequency = 'Weekly',
  resourceValues,
} = {}) {
  const team = await createTeam(server, resourceValues);
  const app = await launchApp({ server, user: team.ana });
  await openNewForm();
  await setTimes(date, '09:00', '10:00');
  await press('Repeat');
  await press(frequency, 'radio');
  return { app, ...team };
}

async function openPreview() {
  await press('Done');
  await press('Preview dates');
  await screen.findByRole('heading', { name: 'Check the dates' });
}

async function fetchStarts(user) {
  return (await fetchOwnReservations(user)).map(({ start }) => start);
}

const SECOND_TUESDAY = { start: '2027-01-19T09:00', end: '2027-01-19T10:00', status: 'approved' };

test('a series is saved on the chosen weekdays at the chosen interval', async () => {
  const { ana } = await launchRepeatSheet();
  await press('Thursday', 'checkbox');
  await press('Interval: increase');
  await openPreview();

  await press('Request 4 dates');
  await screen.findByText('4 dates requested');

  expect(await fetchStarts(ana)).toEqual([
    '2027-01-12T07:00:00Z',
    '2027-01-14T07:00:00Z',
    '2027-01-26T07:00:00Z',
    '2027-01-28T07:00:00Z',
  ]);
});

test('a weekly series keeps its local time across a DST change', async () => {
  const { ana } = await launchRepeatSheet({ date: '2027-03-22' });
  await press('Number of dates: decrease');
  await press('Number of dates: decrease');
  await openPreview();

  await press('Request 2 dates');
  await screen.findByText('2 dates requested');

  expect(await fetchStarts(ana)).toEqual(['2027-03-22T07:00:00Z', '2027-03-29T06:00:00Z']);
});

test('a monthly series on the second Tuesday runs until its end date', async () => {
  const { ana } = await launchRepeatSheet({ date: '2027-02-09', frequency: 'Monthly' });
  await press('On the second Tuesday', 'radio');
  await press('Until a date', 'radio');
  await setPickerValue('Repeat until', '2027-04-13');
  await openPreview();

  await press('Request 3 dates');
  await screen.findByText('3 dates requested');

  expect(await fetchStarts(ana)).toEqual([
    '2027-02-09T07:00:00Z',
    '2027-03-09T07:00:00Z',
    '2027-04-13T06:00:00Z',
  ]);
});

test('a series whose dates would overlap each other is refused with that cause', async () => {
  await launchRepeatSheet({ frequency: 'Daily', resourceValues: { maxBookingMinutes: 4320 } });
  await press('Done');
  await setPickerValue('End date', '2027-01-14');

  await press('Preview dates');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Each date would start before/);
});

test('the preview gives the reason for an unavailable date', async () => {
  const { radu, createReservation } = await launchRepeatSheet();
  await createReservation({ user: radu, ...SECOND_TUESDAY });

  await openPreview();

  expect(screen.getByText('Overlaps an approved reservation')).toBeOnTheScreen();
});

test('a date that is taken while others are being skipped is named after saving', async () => {
  const { radu, createReservation } = await launchRepeatSheet();
  await createReservation({ user: radu, ...SECOND_TUESDAY });
  await openPreview();
  await createReservation({
    user: radu,
    start: '2027-01-26T09:00',
    end: '2027-01-26T10:00',
    status: 'approved',
  });

  await press('Skip 1, request 3 dates');
  await screen.findByRole('heading', { name: '2 dates requested, 2 skipped' });

  expect(screen.getByText(/^Tue 26 Jan/)).toBeOnTheScreen();
});

test('an edit form that opens its series is not left under the next form', async () => {
  const { ana, createSeries } = await createTeam(server);
  await createSeries({ frequency: 'daily', occurrenceCount: 2 });
  await launchApp({ server, user: ana });
  await openReservation(/Wed 13 Jan/);

  await press('Recurring reservation');
  await screen.findByRole('heading', { name: 'Recurring reservation' });

  expect(
    screen.queryByText('Edit reservation', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

test('an unavailable date can be skipped', async () => {
  const { ana, radu, createReservation } = await launchRepeatSheet();
  await createReservation({ user: radu, ...SECOND_TUESDAY });
  await openPreview();

  await press('Skip 1, request 3 dates');
  await screen.findByText('3 dates requested, 1 skipped');

  expect(await fetchStarts(ana)).toEqual([
    '2027-01-12T07:00:00Z',
    '2027-01-26T07:00:00Z',
    '2027-02-02T07:00:00Z',
  ]);
});

test('a date that is taken after the preview saves nothing and updates the preview', async () => {
  const { ana, radu, createReservation } = await launchRepeatSheet();
  await openPreview();
  await createReservation({ user: radu, ...SECOND_TUESDAY });

  await press('Request 4 dates');

  expect(await screen.findByText('Skip 1, request 3 dates')).toBeOnTheScreen();
  expect(await fetchStarts(ana)).toEqual([]);
});

test('requesting again after a lost response creates one series', async () => {
  const { app, ana } = await launchRepeatSheet({ frequency: 'Daily' });
  await openPreview();
  app.loseNextResponse('POST');
  await press('Request 4 dates');
  await screen.findByText('Saving again will not create a duplicate.');
  await app.advanceTime(2000);

  await press('Request 4 dates');
  await screen.findByText('4 dates requested');

  expect(await fetchStarts(ana)).toHaveLength(4);
});

test.each([
  ['Cancel this date only', 'Reservation cancelled', ['approved', 'cancelled', 'pending']],
  ['Cancel all 2 pending dates', '2 dates cancelled', ['approved', 'cancelled', 'cancelled']],
])('"%s" cancels exactly that', async (buttonName, expectedToast, expectedStatuses) => {
  const { ana, resource, createSeries } = await createTeam(server);
  const { items } = await createSeries({ frequency: 'daily', occurrenceCount: 3 });
  await server.changeStatus(items[0], { resource, status: 'approved' });
  await launchApp({ server, user: ana });
  await openReservation(/Wed 13 Jan/);

  await press('Cancel reservation');
  await press(buttonName);
  await screen.findByText(expectedToast);

  expect((await fetchOwnReservations(ana)).map(({ status }) => status)).toEqual(expectedStatuses);
});
