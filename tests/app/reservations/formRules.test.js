// The form on resources with instant booking, for someone else, and with the waitlist.
import { screen } from '@testing-library/react-native';

import {
  createTeam,
  fetchOwnReservations,
  fillField,
  launchApp,
  openNewForm,
  press,
  setTimes,
  setUpServer,
} from '../../support';

const server = setUpServer();

test('on an instant resource, Book saves an approved reservation and says "Booked"', async () => {
  const { ana } = await createTeam(server, { approval: 'automatic' });
  await launchApp({ server, user: ana });
  await press('Boardroom');
  await press('Book');
  await screen.findByRole('heading', { name: 'New reservation' });

  await press('Book');
  await screen.findByText('Booked');

  expect(await fetchOwnReservations(ana)).toMatchObject([{ status: 'approved' }]);
});

test('an administrator requests a time for the member that they search for', async () => {
  const { mihai, radu } = await createTeam(server);
  const app = await launchApp({ server, user: mihai });
  await openNewForm();
  await press('Book for');
  await fillField('Search people', 'radu');
  await app.advanceTime(1000);

  await press('Radu Stan', 'radio');
  await press('Save');
  await screen.findByText('Request sent for Radu Stan');

  expect(await fetchOwnReservations(radu)).toHaveLength(1);
});

test('a member cannot book for someone else', async () => {
  const { ana } = await createTeam(server);
  await launchApp({ server, user: ana });

  await openNewForm();

  expect(screen.queryByRole('button', { name: 'Book for' })).not.toBeOnTheScreen();
});

describe('for a time that is taken', () => {
  const TAKEN_TIMES = { start: '2027-01-12T08:00:00Z', end: '2027-01-12T09:00:00Z' };
  const fetchEntries = async (user) => (await user.api.get('/waitlist')).items;
  let team;

  beforeEach(async () => {
    team = await createTeam(server);
    await team.createReservation({ user: team.radu, status: 'approved' });
  });

  async function joinWaitlist() {
    await launchApp({ server, user: team.ana });
    await openNewForm();
    await setTimes('2027-01-12', '10:00', '11:00');
    await press('Tell me if it frees up');
    await screen.findByText('We’ll tell you if it frees up');
  }

  async function openWaitlist() {
    await team.ana.api.post('/waitlist', { resourceId: team.resource.id, ...TAKEN_TIMES });
    const app = await launchApp({ server, user: team.ana });
    await press('Waitlist');
    await app.waitForRequests();
    return app;
  }

  test('the member joins the waitlist', async () => {
    await joinWaitlist();

    expect(await fetchEntries(team.ana)).toMatchObject([TAKEN_TIMES]);
  });

  test('leaving the form after joining asks nothing and leads to the entry', async () => {
    await joinWaitlist();

    await press('Back');
    await press('Back');

    expect(await screen.findByRole('button', { name: 'Waitlist' })).toHaveAccessibilityValue({
      text: '1 time slot',
    });
  });

  test('the member removes their entry', async () => {
    await openWaitlist();

    await press(/^Stop waiting for Boardroom/);
    await screen.findByText('You’re not waiting for anything');

    expect(await fetchEntries(team.ana)).toEqual([]);
  });

  test('an entry whose removal got no answer is gone once the server answers again', async () => {
    const app = await openWaitlist();
    app.loseNextResponse('DELETE');
    await press(/^Stop waiting for Boardroom/);
    await screen.findAllByText('The server is unreachable');

    await app.advanceTime(2000);

    expect(await screen.findByText('You’re not waiting for anything')).toBeOnTheScreen();
  });
});
