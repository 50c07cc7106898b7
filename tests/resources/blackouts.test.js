import { screen } from '@testing-library/react-native';

import { fillField, launchApp, press, setPickerValue, setUpServer } from '../support';

const server = setUpServer();
let administrator;
let room;

beforeEach(async () => {
  administrator = await server.createAdministrator();
  room = await server.createResource({ name: 'Boardroom', administrators: [administrator] });
});

async function openBlackouts() {
  const app = await launchApp({ server, user: administrator });
  await press('Boardroom');
  await press('Blackouts');
  return app;
}

/** The form opens on today, 09:45 to 10:45. */
async function addBlackout(reason) {
  await press('Add blackout');
  await fillField('Reason', reason);
  await press('Save');
}

test('an administrator of another resource has no blackout or photo controls', async () => {
  await launchApp({ server, user: await server.createAdministrator() });
  await press('Boardroom');
  await screen.findByRole('heading', { name: 'Tomorrow' });

  expect(screen.queryByRole('button', { name: /^(Blackouts|Photo)$/ })).not.toBeOnTheScreen();
});

test('an added blackout is in the list', async () => {
  await openBlackouts();
  await screen.findByText('No blackouts planned');

  await addBlackout('Repainting');

  expect(await screen.findByRole('button', { name: 'Remove Repainting' })).toBeOnTheScreen();
  expect(screen.getByText('Mon 11 Jan, 09:45 – 10:45')).toBeOnTheScreen();
});

test('Whole day covers the date from midnight to midnight', async () => {
  await openBlackouts();
  await press('Add blackout');
  await fillField('Reason', 'Holiday');

  await press('Whole day');
  await press('Save');

  expect(await screen.findByText('Mon 11 Jan, all day')).toBeOnTheScreen();
});

test('a blackout needs a reason', async () => {
  await openBlackouts();
  await addBlackout('   ');
  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
});

test('an affected request shows its new status after a rejection', async () => {
  await server.createReservation({
    user: await server.createUser(),
    resource: room,
    start: '2027-01-11T10:00',
    end: '2027-01-11T11:00',
  });
  await openBlackouts();
  await addBlackout('Repainting');

  await press(/, Pending$/);
  await press('Reject');
  await press('Reject request');
  await screen.findByText('Reservation rejected');
  await press('Back');

  expect(await screen.findByRole('button', { name: /, Rejected$/ })).toBeOnTheScreen();
});

test('an affected reservation is listed after adding, and opens', async () => {
  const user = await server.createUser({ displayName: 'Ana Pop' });
  await server.createReservation({
    user,
    resource: room,
    start: '2027-01-11T10:00',
    end: '2027-01-11T11:00',
    status: 'approved',
  });
  await openBlackouts();

  await addBlackout('Repainting');
  await screen.findByText('1 reservation overlaps this blackout');
  await press(/^Ana Pop, .*Approved$/);

  expect(await screen.findByText('History')).toBeOnTheScreen();
});

test('a blackout is removed after a confirmation', async () => {
  await server.createBlackout({
    resource: room,
    start: '2027-01-12T08:00',
    end: '2027-01-12T12:00',
    reason: 'Repainting',
  });
  await openBlackouts();

  await press('Remove Repainting');
  await press('Remove blackout');

  expect(await screen.findByText('No blackouts planned')).toBeOnTheScreen();
  expect((await administrator.api.get(`/resources/${room.id}/blackouts`)).items).toEqual([]);
});

test('a refused save shows the cause and keeps the reason', async () => {
  await openBlackouts();
  await server.query('DELETE FROM resource_admins');

  await addBlackout('Repainting');

  expect(await screen.findByText('You don’t have permission to do this')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Repainting');
});

test("a blackout that is already over shows the server's error beside the times", async () => {
  await openBlackouts();
  await press('Add blackout');
  await fillField('Reason', 'Repainting');
  await setPickerValue('Start', '06:00');

  await press('Save');

  expect(await screen.findByText('The end is in the past')).toBeOnTheScreen();
});

test('offline, a blackout cannot be added', async () => {
  const app = await openBlackouts();
  await screen.findByText('No blackouts planned');
  await app.setConnected(false);
  expect(screen.getByRole('button', { name: 'Add blackout' })).toBeDisabled();
});
