import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SectionList } from 'react-native';

import {
  createTeam,
  fillField,
  launchApp,
  launchOnTab,
  listRowNames,
  openTab,
  press,
  setUpServer,
} from '../../support';

const server = setUpServer();

const expectRows = (...texts) =>
  waitFor(() => expect(listRowNames()).toEqual(texts.map((text) => expect.stringContaining(text))));

describe('filters', () => {
  test('one month from 31 January hides a reservation on 2 March', async () => {
    await server.setTime('2027-01-31T10:00');
    const { ana, createReservation } = await createTeam(server);
    await createReservation({ date: '2027-02-27' });
    await createReservation({ date: '2027-03-02' });

    await launchOnTab('Reservations', { server, user: ana });

    expect(screen.getByText('Until 28 February')).toBeOnTheScreen();
    await expectRows('27 Feb');
  });

  test('a longer window shows later rows without a request', async () => {
    const { ana, createReservation } = await createTeam(server);
    await createReservation({ date: '2027-02-15' });
    await createReservation({ date: '2027-03-15' });
    const app = await launchOnTab('Reservations', { server, user: ana });
    const requestCount = app.requests.length;

    await press('2 months', 'radio');

    await expectRows('15 Feb');
    expect(app.requests).toHaveLength(requestCount);
  });

  test('a resource found without diacritics combines with Mine', async () => {
    const { ana, radu, createReservation } = await createTeam(server);
    const van = await server.createResource({ name: 'Mașina 1', type: 'Vehicle' });
    await createReservation();
    await createReservation({ date: '2027-01-13', resource: van });
    await createReservation({ date: '2027-01-14', resource: van, user: radu });
    const app = await launchOnTab('Reservations', { server, user: ana });

    await press('Mine', 'checkbox');
    await press('Resource');
    await fillField('Search resources', 'masina');
    expect(screen.queryByRole('radio', { name: 'Boardroom' })).not.toBeOnTheScreen();
    await press('Mașina 1', 'radio');
    await app.waitForRequests();

    await expectRows('13 Jan');
  });

  test('Clear filters leaves the no-match state', async () => {
    const { ana, radu, createReservation } = await createTeam(server);
    await createReservation({ user: radu });
    await launchOnTab('Reservations', { server, user: ana });
    await press('Mine', 'checkbox');
    await screen.findByText('No reservations match these filters');

    await press('Clear filters');

    await expectRows('Radu Stan');
  });
});

test('an empty period says so', async () => {
  await launchOnTab('Reservations', { server, user: await server.createUser() });

  expect(await screen.findByText('No reservations in this period.')).toBeOnTheScreen();
});

test('a reservation in progress since yesterday is listed under today', async () => {
  const { ana, createReservation } = await createTeam(server, { maxBookingMinutes: 1440 });
  await createReservation({ start: '2027-01-11T22:00', end: '2027-01-12T12:00' });
  await server.setTime('2027-01-12T09:00');

  await launchOnTab('Reservations', { server, user: ana });

  await expectRows('Mon 11 Jan, 22:00');
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

describe('offline after a restart', () => {
  async function relaunchOffline(app) {
    await app.setConnected(false);
    await app.relaunch();
    await openTab('Reservations');
  }

  test('filters that were never loaded work on the saved rows', async () => {
    const { ana, radu, createReservation } = await createTeam(server);
    await createReservation({ user: radu });
    await createReservation({ date: '2027-03-15' });
    await relaunchOffline(await launchOnTab('Reservations', { server, user: ana }));

    await press('Mine', 'checkbox');
    await press('3 months', 'radio');

    await expectRows('15 Mar');
    expect(screen.getByText('Offline — showing saved data')).toBeOnTheScreen();
  });

  describe('with more reservations than the one saved page', () => {
    beforeEach(async () => {
      const { ana, radu, createReservation, createSeries } = await createTeam(server);
      await createSeries({ frequency: 'daily', occurrenceCount: 51 }, { user: radu });
      await createSeries({ frequency: 'daily', occurrenceCount: 51 }, { user: radu });
      await createReservation({ date: '2027-03-20' });
      await relaunchOffline(await launchOnTab('Reservations', { server, user: ana }));
      await press('3 months', 'radio');
    });

    test('the list says that it may be incomplete', async () => {
      expect(await screen.findByText('This list may be incomplete')).toBeOnTheScreen();
    });

    test("Mine is complete with the member's own later row", async () => {
      await press('Mine', 'checkbox');

      await expectRows('20 Mar');
      expect(screen.queryByText('This list may be incomplete')).not.toBeOnTheScreen();
    });
  });

  test('rows that have ended drop out', async () => {
    const { ana, createReservation } = await createTeam(server);
    await createReservation();
    await createReservation({ date: '2027-01-13' });
    const app = await launchOnTab('Reservations', { server, user: ana });
    await server.setTime('2027-01-12T11:00');

    await relaunchOffline(app);

    await expectRows('13 Jan');
  });

  test('a list that was never loaded says that nothing is saved', async () => {
    await relaunchOffline(await launchApp({ server, user: await server.createUser() }));

    await press('My past and later reservations');
    await press('Past', 'radio');

    expect(await screen.findByText(/Nothing is saved for this screen/)).toBeOnTheScreen();
  });
});

describe('after a save', () => {
  async function saveEdit(rowName) {
    await press(rowName);
    await fillField('Description (optional)', 'Moved');
    await press('Save');
  }

  test('Mine is on and the window holds the saved row', async () => {
    const { ana, radu, createReservation } = await createTeam(server);
    await createReservation({ user: radu });
    await createReservation({ date: '2027-02-15' });
    await launchOnTab('Reservations', { server, user: ana });
    await press('My past and later reservations');

    await saveEdit(/15 Feb/);

    expect(await screen.findByRole('checkbox', { name: 'Mine' })).toBeChecked();
    expect(screen.getByRole('radio', { name: '2 months' })).toBeChecked();
    await expectRows('15 Feb');
  });

  test('a row beyond three months opens in My reservations', async () => {
    const { ana, createReservation } = await createTeam(server);
    await createReservation({ date: '2027-06-01' });
    await launchOnTab('Reservations', { server, user: ana });
    await press('My past and later reservations');

    await saveEdit(/1 Jun/);

    await expectRows('Moved, Tue 1 Jun');
    expect(screen.getByRole('heading', { name: 'My reservations' })).toBeOnTheScreen();
  });
});

test('Past lists the reservations that ended, newest first', async () => {
  const { ana, createReservation } = await createTeam(server);
  for (const date of ['2027-01-12', '2027-01-13', '2027-01-14']) await createReservation({ date });
  await server.setTime('2027-01-14T10:30');
  await launchOnTab('Reservations', { server, user: ana });

  await press('My past and later reservations');
  await press('Past', 'radio');

  await expectRows('13 Jan', '12 Jan');
});

test('scrolling to the end appends the next page', async () => {
  const { ana, createSeries } = await createTeam(server);
  const items = [];
  for (const date of ['2027-01-12', '2027-05-01', '2027-09-01']) {
    items.push(
      ...(await createSeries({ frequency: 'daily', occurrenceCount: 104 }, { date })).items,
    );
  }
  const app = await launchOnTab('Reservations', { server, user: ana });
  await press('My past and later reservations');
  await app.waitForRequests();
  const getList = () => screen.UNSAFE_getAllByType(SectionList).at(-1);
  const listIds = () => getList().props.sections.flatMap(({ data }) => data.map(({ id }) => id));
  expect(listIds()).toHaveLength(300);

  fireEvent(getList(), 'endReached');

  await waitFor(() => expect(listIds()).toEqual(items.map(({ id }) => id)));
});
