import { screen } from '@testing-library/react-native';

import {
  createTeam,
  fetchOwnReservations,
  launchApp,
  press,
  setPickerValue,
  setUpServer,
} from '../../support';

const server = setUpServer();
// The search opens on this interval.
const DEFAULT_INTERVAL = { start: '2027-01-11T09:45', end: '2027-01-11T10:45' };
let team;

beforeEach(async () => {
  team = await createTeam(server);
  await server.createResource({ name: 'Dacia Spring', type: 'Vehicle' });
});

const reserveRoom = (status) => team.createReservation({ ...DEFAULT_INTERVAL, status });

async function openSearch() {
  const app = await launchApp({ server, user: team.ana });
  await press('Find a free resource');
  await screen.findByRole('button', { name: 'Reserve Dacia Spring' });
  return app;
}

test('a resource with an approved reservation at that time is not a result', async () => {
  await reserveRoom('approved');
  await openSearch();
  expect(screen.queryByRole('button', { name: 'Reserve Boardroom' })).not.toBeOnTheScreen();
});

test('a result with a competing request is marked', async () => {
  await reserveRoom('pending');
  await openSearch();
  expect(screen.getByRole('button', { name: 'Reserve Boardroom' })).toHaveTextContent(
    /1 pending request/,
  );
});

test('a type with no result offers the other types', async () => {
  await reserveRoom('approved');
  await openSearch();
  await press('Room', 'radio');
  await screen.findByText('Nothing that matches the filters is available then');

  await press('Clear the filters');

  expect(screen.getByRole('button', { name: 'Reserve Dacia Spring' })).toBeOnTheScreen();
});

test('a result opens the form with the searched times', async () => {
  await openSearch();
  await setPickerValue('Date', '2027-01-14');
  await setPickerValue('Start', '14:10');

  await press('Reserve Boardroom');
  await press('Save');

  await screen.findByRole('checkbox', { name: 'Mine', checked: true });
  expect(await fetchOwnReservations(team.ana)).toMatchObject([
    { resourceId: team.resource.id, start: '2027-01-14T12:10:00Z', end: '2027-01-14T13:10:00Z' },
  ]);
});

test('a searched time keeps its length when the saved maximum is out of date', async () => {
  await openSearch();
  await server.query('UPDATE resources SET max_booking_minutes = 240');
  await setPickerValue('End', '12:45');

  await press('Reserve Boardroom');
  await press('Save');

  await screen.findByText('Request sent');
  expect(await fetchOwnReservations(team.ana)).toMatchObject([{ end: '2027-01-11T10:45:00Z' }]);
});

test('a start in the past is explained instead of giving results', async () => {
  await openSearch();

  await setPickerValue('Start', '08:00');

  expect(await screen.findByText('The start is in the past')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reserve Dacia Spring' })).not.toBeOnTheScreen();
});

test('offline, results cannot be reserved', async () => {
  const app = await openSearch();
  await app.setConnected(false);
  expect(screen.getByRole('button', { name: 'Reserve Dacia Spring' })).toBeDisabled();
});
