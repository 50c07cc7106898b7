import { screen, waitFor } from '@testing-library/react-native';

import {
  createTeam,
  fillField,
  launchOnTab,
  listRowNames,
  press,
  setUpServer,
} from '../../support';

const server = setUpServer();

/** Ana's weekly request for 12, 19 and 26 January. */
async function createTeamWithSeries() {
  const team = await createTeam(server);
  const { seriesId, items } = await team.createSeries({ frequency: 'weekly', occurrenceCount: 3 });
  async function fetchValues(name) {
    const series = await team.ana.api.get(`/reservations/series/${seriesId}`);
    return series.items.map((item) => item[name]);
  }
  return { ...team, occurrences: items, fetchValues };
}

const expectStatuses = (...statuses) =>
  waitFor(() => expect(listRowNames().map((name) => name.split(', ').at(-1))).toEqual(statuses));

test('a series is one card that approves every date', async () => {
  const { mihai, fetchValues } = await createTeamWithSeries();
  await launchOnTab('Approvals', { server, user: mihai });
  await screen.findByText('1 waiting');

  await press('Approve all');

  expect(await screen.findByText('3 dates approved')).toBeOnTheScreen();
  expect(await fetchValues('status')).toEqual(['approved', 'approved', 'approved']);
});

test('a partly refused approval gives the result of each date', async () => {
  const { mihai, radu, createReservation } = await createTeamWithSeries();
  await createReservation({ date: '2027-01-19', user: radu, status: 'approved' });
  await launchOnTab('Approvals', { server, user: mihai });
  await screen.findByText('1 date can’t be approved');

  await press('Approve all');

  expect(await screen.findByText('Approved 2 of 3')).toBeOnTheScreen();
  const results = screen.getAllByRole('listitem');
  expect(results[0]).toHaveTextContent(/19 Jan.*Pending.*Conflicts with an approved reservation/);
  expect(results[1]).toHaveTextContent(/12 Jan.*Approved/);
  expect(results[2]).toHaveTextContent(/26 Jan.*Approved/);
});

test('Reject all gives every date the reason', async () => {
  const { mihai, fetchValues } = await createTeamWithSeries();
  await launchOnTab('Approvals', { server, user: mihai });

  await press('Reject all');
  await fillField('Reason (optional)', 'Renovation');
  await press('Reject 3 dates');

  await screen.findByText('3 dates rejected');
  expect(await fetchValues('rejectReason')).toEqual(['Renovation', 'Renovation', 'Renovation']);
});

test('the reviewer approves one date on the series screen', async () => {
  const { mihai } = await createTeamWithSeries();
  await launchOnTab('Approvals', { server, user: mihai });
  await press('Review dates one by one');
  await screen.findByText(/^Every week/);

  await press('Approve, Tue 19 Jan');

  await expectStatuses('Pending', 'Approved', 'Pending');
});

test('the owner cancels the dates that remain pending', async () => {
  const { ana, resource, occurrences } = await createTeamWithSeries();
  await server.changeStatus(occurrences[0], { resource, status: 'approved' });
  await launchOnTab('Reservations', { server, user: ana });
  await press(/12 Jan/);
  await press('Recurring reservation');

  await press('Cancel 2 pending dates');
  await press('Cancel the dates');

  await expectStatuses('Approved', 'Cancelled', 'Cancelled');
});

test('a reason dismissed for one date does not appear in Reject all', async () => {
  const { mihai } = await createTeamWithSeries();
  await launchOnTab('Approvals', { server, user: mihai });
  await press('Review dates one by one');
  await press('Reject, Tue 12 Jan');
  await fillField('Reason (optional)', 'Audit that day');
  await press('Close');

  await press('Reject all');

  expect(await screen.findByLabelText('Reason (optional)')).toHaveDisplayValue('');
});

describe('with one date lengthened and another moved to a Saturday', () => {
  beforeEach(async () => {
    const { ana, mihai, createSeries } = await createTeam(server, { maxBookingMinutes: 4320 });
    const { items } = await createSeries(
      { frequency: 'weekly', occurrenceCount: 4 },
      { description: 'Stand-up' },
    );
    await ana.api.put(`/reservations/${items[1].id}`, {
      start: items[1].start,
      end: '2027-01-21T11:00:00+02:00',
      description: 'Hackathon',
    });
    await ana.api.put(`/reservations/${items[2].id}`, {
      start: '2027-01-30T10:00:00+02:00',
      end: '2027-01-30T11:00:00+02:00',
      description: 'Stand-up',
    });
    await launchOnTab('Approvals', { server, user: mihai });
  });

  test('the card shows both dates in full', async () => {
    expect(await screen.findByText('Tue 19 Jan, 10:00 – Thu 21 Jan, 11:00')).toBeOnTheScreen();
    expect(screen.getByText('2 days 1 h · Hackathon')).toBeOnTheScreen();
    expect(screen.getByText('Sat 30 Jan, 10:00 – 11:00')).toBeOnTheScreen();
  });

  test('the series screen marks both dates', async () => {
    await press('Review dates one by one');
    await screen.findByText(/^Every week/);

    expect(listRowNames()).toEqual([
      'Tue 12 Jan, 10:00 – 11:00, Pending',
      'Tue 19 Jan, 10:00 – Thu 21 Jan, 11:00, Changed · 2 days 1 h · Hackathon, Pending',
      'Sat 30 Jan, 10:00 – 11:00, Changed · 1 h, Pending',
      'Tue 2 Feb, 10:00 – 11:00, Pending',
    ]);
  });
});

describe('when the owner edits a date while the series screen is open', () => {
  async function launchAndEditDate() {
    const team = await createTeamWithSeries();
    const app = await launchOnTab('Approvals', { server, user: team.mihai });
    await press('Review dates one by one');
    await screen.findByText(/^Every week/);
    await team.ana.api.put(`/reservations/${team.occurrences[1].id}`, {
      start: '2027-01-19T15:00:00+02:00',
      end: '2027-01-19T16:00:00+02:00',
    });
    await screen.findByText('Edited while you were reviewing');
    return { ...team, app };
  }

  test('the new details replace Approve all', async () => {
    await launchAndEditDate();

    expect(screen.queryByRole('button', { name: 'Approve all' })).not.toBeOnTheScreen();
  });

  test('Approve all ignores a second tap on Continue', async () => {
    const { app } = await launchAndEditDate();
    await app.advanceTime(1000);

    await press('Continue with the new details');

    expect(screen.getByRole('button', { name: 'Approve all' })).toBeDisabled();
  });

  test('the reviewer approves every date after continuing', async () => {
    const { app, fetchValues } = await launchAndEditDate();
    await app.advanceTime(1000);
    await press('Continue with the new details');
    await app.advanceTime(1000);

    await press('Approve all');

    await screen.findByText('3 dates approved');
    expect(await fetchValues('status')).toEqual(['approved', 'approved', 'approved']);
  });
});
