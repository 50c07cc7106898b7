import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import {
  createTeam,
  fillField,
  launchApp,
  openTab,
  openThread,
  press,
  setUpServer,
  signIn,
} from '../../support';

const DRAFT_TEXT = 'Who has the key?';

const server = setUpServer();
let team;
let app;

beforeEach(async () => {
  team = await createTeam(server);
  app = await launchApp({ server, user: team.ana });
});

async function relaunchAfterDays(dayCount) {
  app.quit();
  await server.setTime(dayjs().add(dayCount, 'day').toISOString());
  await app.relaunch();
}

const getResourcesHeading = () => screen.getByRole('heading', { name: 'Resources' });

describe('renewal', () => {
  test('keeps an active member signed in beyond 30 days', async () => {
    await relaunchAfterDays(20);
    await relaunchAfterDays(20);

    expect(getResourcesHeading()).toBeOnTheScreen();
  });

  test('is not requested twice in a day', async () => {
    await relaunchAfterDays(2);
    await relaunchAfterDays(0);

    expect(app.listRequests('POST /me/session')).toHaveLength(1);
  });

  test('signs nobody out when its response is lost', async () => {
    app.interceptResponses(({ url }) => {
      if (url.endsWith('/me/session')) throw new Error('fetch failed: Connection reset');
    });
    await relaunchAfterDays(29);
    app.interceptResponses(null);

    await relaunchAfterDays(2);

    expect(getResourcesHeading()).toBeOnTheScreen();
  });
});

describe('after a 401', () => {
  beforeEach(async () => {
    await openThread();
    await fillField('Message', DRAFT_TEXT);
    await team.ana.api.post('/logout');
    await app.resume();
    await screen.findByRole('button', { name: 'Sign in' });
  });

  const listAccountKeys = (user) =>
    [...app.services.storage.items.keys()].filter((key) => key.includes(`.${user.id}@`));

  test('the username is filled in', () => {
    expect(screen.getByLabelText('Username')).toHaveDisplayValue(team.ana.username);
  });

  test('only the drafts stay on the phone', () => {
    expect(listAccountKeys(team.ana)).toEqual([expect.stringMatching(/\|drafts$/)]);
  });

  test('the same user gets the draft back', async () => {
    await signIn(server, team.ana);
    await openThread();

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(DRAFT_TEXT);
  });

  test("another user's sign-in removes the draft", async () => {
    await signIn(server, team.radu);

    expect(listAccountKeys(team.ana)).toEqual([]);
  });
});

test('an offline sign-out revokes its token when the network returns after a restart', async () => {
  await app.setConnected(false);
  await openTab('Settings');
  await press('Sign out');
  await app.waitForRequests();
  await app.relaunch();

  await app.setConnected(true);
  await app.waitForRequests();

  await expect(team.ana.api.get('/me')).rejects.toThrow('401');
  expect(app.services.secureStore.items.size).toBe(0);
});
