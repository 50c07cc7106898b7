import { screen } from '@testing-library/react-native';

import { createTeam, fetchOwnReservations, press, setUpServer } from '../../support';
import { launchOnRoom } from './launchOnRoom';

const server = setUpServer();

test('the resource, a free gap and Save request a slot within the maximum', async () => {
  const team = await createTeam(server, { maxBookingMinutes: 45 });
  await team.createReservation({
    user: team.mihai,
    start: '2027-01-11T10:30',
    end: '2027-01-11T11:00',
    status: 'approved',
  });
  await launchOnRoom(server, team.ana);

  await press('Today, Free from 11:00');
  await press('Save');

  await screen.findByRole('checkbox', { name: 'Mine', checked: true });
  expect(await fetchOwnReservations(team.ana)).toMatchObject([
    { start: '2027-01-11T09:00:00Z', end: '2027-01-11T09:45:00Z', status: 'pending' },
  ]);
});

test('Reserve opens the form on the selected day', async () => {
  const team = await createTeam(server);
  await launchOnRoom(server, team.ana);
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
  await launchOnRoom(server, team.ana);
  await press('Tuesday, 12 January', 'radio');

  await press('Reserve');
  await press('Save');

  await screen.findByText('Request sent');
  expect(await fetchOwnReservations(team.ana)).toMatchObject([{ start: '2027-01-13T09:00:00Z' }]);
});

describe('limited to a group that the member is not in', () => {
  async function openRestrictedRoom() {
    const allowedGroups = [await server.createGroup({ name: 'Trained' })];
    await launchOnRoom(server, (await createTeam(server, { allowedGroups })).ana);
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
