import { screen, waitFor, within } from '@testing-library/react-native';

import { fillField, launchApp, press, setUpServer } from '../../support';

const server = setUpServer();
let member;
let administrator;

beforeEach(async () => {
  member = await server.createUser({ displayName: 'Ana Pop' });
  administrator = await server.createAdministrator({ displayName: 'Mihai Ionescu' });
});

const createResource = (fields) =>
  server.createResource({ administrators: [administrator], ...fields });
const findCard = async (name) => within(await screen.findByRole('button', { name }));

async function createRoomAndVehicle() {
  const room = await createResource({ name: 'Sala de Ședințe', type: 'room' });
  const vehicle = await createResource({ name: 'Dacia Spring', type: 'vehicle' });
  return { room, vehicle };
}

test('an organisation without resources shows the empty state', async () => {
  await launchApp({ server, user: member });
  expect(await screen.findByText('No resources yet — ask your administrator.')).toBeOnTheScreen();
});

test('a card shows the type, the maximum length and the description', async () => {
  await createResource({
    name: 'Boardroom',
    type: 'room',
    maxBookingMinutes: 120,
    description: 'Seats 12',
  });
  await launchApp({ server, user: member });

  const card = await findCard('Boardroom');
  expect(card.getByText('Room · up to 2 h')).toBeOnTheScreen();
  expect(card.getByText('Seats 12')).toBeOnTheScreen();
});

test('every card gets its current status from one availability request', async () => {
  const { room, vehicle } = await createRoomAndVehicle();
  await server.setSetting('time_zone', 'Europe/Bucharest');
  await createResource({ name: 'Projector' });
  await createResource({ name: 'Studio', openingHours: [{ opensAt: '12:00', closesAt: '18:00' }] });
  const createApprovedReservation = (resource, start, end) =>
    server.createReservation({ user: member, resource, start, end, status: 'approved' });
  await createApprovedReservation(room, '2027-01-11T11:00', '2027-01-11T12:00');
  await createApprovedReservation(vehicle, '2027-01-11T09:45', '2027-01-11T10:30');
  await server.setTime('2027-01-11T10:00');

  const app = await launchApp({ server, user: member });

  expect(
    await (await findCard('Sala de Ședințe')).findByText('Free until 11:00'),
  ).toBeOnTheScreen();
  expect((await findCard('Dacia Spring')).getByText('Busy until 10:30')).toBeOnTheScreen();
  expect((await findCard('Projector')).getByText('Free today')).toBeOnTheScreen();
  expect((await findCard('Studio')).getByText('Closed until 12:00')).toBeOnTheScreen();
  expect(app.requests.filter(({ url }) => url.includes('/availability'))).toHaveLength(1);
});

test('a card shows the location, the capacity and instant booking', async () => {
  await createResource({ name: 'Library', location: 'Annex', capacity: 6, approval: 'automatic' });
  await launchApp({ server, user: member });

  expect(await screen.findByRole('button', { name: 'Library' })).toHaveAccessibilityValue({
    text: /Room · 6 seats · up to 2\sh, Annex, Instant$/,
  });
});

test('the chosen location still applies after a restart', async () => {
  await createResource({ name: 'Boardroom', location: 'Head office' });
  await createResource({ name: 'Library', location: 'Annex' });
  const app = await launchApp({ server, user: member });
  await press('Location');
  await press('Annex', 'radio');

  await app.relaunch();

  expect(await screen.findByText('Library')).toBeOnTheScreen();
  expect(screen.queryByText('Boardroom')).not.toBeOnTheScreen();
});

test("a favourite is listed first on the account's other phone", async () => {
  await createRoomAndVehicle();
  await launchApp({ server, user: member });
  await press('Sala de Ședințe');
  await press('Add to favourites');
  await screen.findByRole('button', { name: 'Remove from favourites' });

  await launchApp({ server, user: member });

  const [firstName] = await screen.findAllByText(/^(Dacia Spring|Sala de Ședințe)$/);
  expect(firstName).toHaveTextContent('Sala de Ședințe');
});

test('the search ignores case and diacritics', async () => {
  await createRoomAndVehicle();
  await launchApp({ server, user: member });

  await fillField('Search by name', 'SEDINTE');

  await waitFor(() => expect(screen.queryByText('Dacia Spring')).not.toBeOnTheScreen());
  expect(screen.getByText('Sala de Ședințe')).toBeOnTheScreen();
});

test('a type chip hides the other types', async () => {
  await createRoomAndVehicle();
  await launchApp({ server, user: member });

  await press('Vehicle', 'radio');

  expect(screen.getByText('Dacia Spring')).toBeOnTheScreen();
  expect(screen.queryByText('Sala de Ședințe')).not.toBeOnTheScreen();
});

test('a search without a match offers to show all resources', async () => {
  await createRoomAndVehicle();
  await launchApp({ server, user: member });
  await fillField('Search by name', 'canoe');
  await screen.findByText('No resource matches');

  await press('Show all resources');

  expect(await screen.findByText('Dacia Spring')).toBeOnTheScreen();
});

test("offline on a later day, saved cards do not show an earlier day's status", async () => {
  await createResource({ name: 'Boardroom' });
  const app = await launchApp({ server, user: member });
  await screen.findByText('Free today');
  await app.setConnected(false);
  await server.setTime('2027-01-12T09:30');

  await app.relaunch();

  expect(await screen.findByText('Offline — showing saved data')).toBeOnTheScreen();
  expect(screen.getByText('Boardroom')).toBeOnTheScreen();
  expect(screen.queryByText('Free today')).not.toBeOnTheScreen();
});
