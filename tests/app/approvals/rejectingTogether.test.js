import { fireEvent, screen } from '@testing-library/react-native';

import { createTeam, fetchOwnReservations, launchOnTab, press, setUpServer } from '../../support';

const server = setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

describe('after approving one of three requests for the same time', () => {
  beforeEach(async () => {
    for (const user of [team.ana, team.radu, team.radu]) await team.createReservation({ user });
    await launchOnTab('Approvals', { server, user: team.mihai });
    fireEvent.press(screen.getAllByRole('button', { name: 'Approve' })[0]);
    await screen.findByText('Reject 2 competing requests?');
  });

  test('the others are rejected together, with a reason', async () => {
    await press('Reject 2 requests');

    await screen.findByText('2 requests rejected');
    const rejection = { status: 'rejected', rejectReason: 'The time went to another request' };
    expect(await fetchOwnReservations(team.radu)).toMatchObject([rejection, rejection]);
  });

  test('the others can stay pending, flagged as conflicts', async () => {
    await press('Leave pending');

    expect(await screen.findAllByText('Conflicts with an approved reservation')).toHaveLength(2);
  });
});

test('an approval whose response is lost offers to reject only its competitors', async () => {
  await team.createReservation();
  await team.createReservation({ user: team.radu });
  const afternoon = { start: '2027-01-12T15:00', end: '2027-01-12T16:00' };
  await team.createReservation({ ...afternoon, user: team.radu });
  await team.createReservation({ ...afternoon, status: 'approved' });
  const app = await launchOnTab('Approvals', { server, user: team.mihai });
  app.loseNextResponse('POST');

  fireEvent.press(screen.getAllByRole('button', { name: 'Approve' })[0]);

  expect(await screen.findByText('Reject the competing request?')).toBeOnTheScreen();
});

test('requests whose time has passed are rejected together, and later ones stay', async () => {
  for (const date of ['2027-01-11', '2027-01-12', '2027-01-14'])
    await team.createReservation({ date });
  await server.setTime('2027-01-13T09:00');
  await launchOnTab('Approvals', { server, user: team.mihai });

  await press('Reject them');
  await press('Reject 2 requests');

  await screen.findByText('2 requests rejected');
  const statuses = (await fetchOwnReservations(team.ana)).map(({ status }) => status);
  expect(statuses).toEqual(['rejected', 'rejected', 'pending']);
});
