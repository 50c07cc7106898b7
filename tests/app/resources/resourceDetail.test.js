import { screen } from '@testing-library/react-native';

import { createTeam, press, setUpServer } from '../../support';
import { launchOnRoom, launchWithRoomListed } from './launchOnRoom';

const server = setUpServer();
const BACKGROUND_PATH_PATTERN = /^\/(notifications|ws)/;

test('opening a resource costs two requests', async () => {
  const team = await createTeam(server);
  const app = await launchWithRoomListed(server, team.ana);
  const launchRequestCount = app.requests.length;

  await press('Boardroom');
  await screen.findByRole('heading', { name: 'Tomorrow' });

  const paths = app.requests
    .slice(launchRequestCount)
    .map(({ url }) => new URL(url).pathname)
    .filter((path) => !BACKGROUND_PATH_PATTERN.test(path));
  expect(paths.sort()).toEqual(['/availability', '/reservations']);
});

test('the reviewers and every rule that is on are shown', async () => {
  const team = await createTeam(server, {
    openingHours: [{ weekdays: [1, 2, 3, 4, 5], opensAt: '08:00', closesAt: '18:00' }],
    bufferMinutes: 15,
    maxAdvanceDays: 30,
    weeklyQuotaMinutes: 360,
  });
  await launchOnRoom(server, team.ana);

  expect(screen.getByText('Reviewed by Mihai Ionescu')).toBeOnTheScreen();
  expect(screen.getByText(/^Mon–Fri 08:00 – 18:00/)).toBeOnTheScreen();
  expect(screen.getByText('15 min between reservations')).toBeOnTheScreen();
  expect(screen.getByText('Book up to 30 days ahead')).toBeOnTheScreen();
  expect(screen.getByText('Up to 6 h a week per person')).toBeOnTheScreen();
});

test('a favourite whose response was lost shows as one when the server answers again', async () => {
  const team = await createTeam(server);
  const app = await launchOnRoom(server, team.ana);
  app.loseNextResponse('PUT');

  await press('Add to favourites');
  await app.advanceTime(2000);

  expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
});

test('a resource that was deactivated says that it is gone', async () => {
  const team = await createTeam(server);
  await launchWithRoomListed(server, team.ana);
  await server.query('UPDATE resources SET active = false');

  await press('Boardroom');

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
