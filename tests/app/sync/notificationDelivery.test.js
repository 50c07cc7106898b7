import { screen, waitFor } from '@testing-library/react-native';

import { createScriptedSource } from '../../../dev/fakes/createScriptedSource';
import { pollInBackground } from '../../../src/sync/pollInBackground';
import { createTeam, findInboxTab, launchApp, openTab, press, setUpServer } from '../../support';

const server = setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const launchAs = (user, options) => launchApp({ server, user, ...options });
const listBodies = (app) => app.notifications.presented.map(({ body }) => body);
const waitForPresented = (app, count) =>
  waitFor(() => expect(app.notifications.presented).toHaveLength(count));

describe('in the foreground', () => {
  test('a review is raised at once in the language of the app', async () => {
    const app = await launchAs(team.ana, { deviceLanguage: 'ro' });

    await team.createReservation({ status: 'approved' });

    await waitForPresented(app, 1);
    expect(app.notifications.presented[0].title).toBe('Boardroom: cerere aprobată');
  });

  test('a review refreshes the list on screen', async () => {
    const reservation = await team.createReservation();
    await launchAs(team.ana);
    await openTab('Reservations');
    await screen.findByText('Pending');

    await server.changeStatus(reservation, { resource: team.resource, status: 'approved' });

    expect(await screen.findByText('Approved')).toBeOnTheScreen();
  });

  test('the first sync sets the badges and raises nothing', async () => {
    await team.postMessage('Old');

    const app = await launchAs(team.mihai);

    expect(await findInboxTab(1)).toBeOnTheScreen();
    expect(app.notifications).toMatchObject({ badgeCount: 1, presented: [] });
  });

  test('items from before and after a reconnection are raised once, also across a restart', async () => {
    const app = await launchAs(team.mihai);
    await app.setConnected(false);
    await team.postMessage('41');
    await team.postMessage('42');

    await app.setConnected(true);
    await team.postMessage('43');
    await waitForPresented(app, 3);
    await app.relaunch();

    expect(listBodies(app)).toEqual(['Radu Stan: 41', 'Radu Stan: 42', 'Radu Stan: 43']);
  });

  test('without a socket, resuming polls', async () => {
    const app = await launchAs(team.mihai);
    await app.blockSocket();
    await app.setAppState('background');
    await team.postMessage('While away');

    await app.setAppState('active');

    await waitForPresented(app, 1);
  });

  test('without a socket, opening the Inbox polls', async () => {
    const app = await launchAs(team.mihai);
    await app.blockSocket();
    await team.postMessage('Unannounced');

    await openTab('Inbox');

    await waitForPresented(app, 1);
  });

  test('a socket refused with 4401 returns to sign-in', async () => {
    const app = await launchAs(team.ana);
    await team.ana.api.post('/logout');

    app.dropSockets();

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    await waitFor(() => expect(app.services.backgroundTask.isRegistered).toBe(false));
  });

  test('nothing runs until the password has been changed', async () => {
    const user = await server.createUser({ mustChangePassword: true });

    const app = await launchApp({ server, user });

    await screen.findByText('Choose your password');
    expect(app.requests.filter(({ url }) => /notifications|reservations|ws\?/.test(url))).toEqual(
      [],
    );
    expect(app.services.backgroundTask.isRegistered).toBe(false);
  });

  test('a tap closes an open sheet, which would cover the subject', async () => {
    const app = await launchAs(team.mihai);
    await openTab('Settings');
    await press('Reminder');
    await screen.findByText('Off');
    await team.postMessage('Who has the remote?');
    await waitForPresented(app, 1);

    app.notifications.tap(app.notifications.presented[0].id);

    await screen.findByRole('article', { name: /Who has the remote/ });
    expect(screen.queryByText('Off', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test('an item of an unknown type from the scripted source leads to the Inbox', async () => {
    const source = createScriptedSource();
    const services = { createNotificationSource: () => source };
    const app = await launchAs(team.ana, { services });

    await source.emit([{ id: 1, type: 'resource_retired', title: 'Boardroom retired' }]);
    app.notifications.tap('notification-1');

    expect(app.notifications.presented[0].title).toBe('Boardroom retired');
    expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
  });
});

describe('in the background', () => {
  test('the task is registered and the channels are named', async () => {
    const app = await launchAs(team.ana, { deviceLanguage: 'ro' });

    expect(app.services.backgroundTask.isRegistered).toBe(true);
    expect(app.notifications.channelNames.updatesName).toBe('Cereri și mesaje');
  });

  test('the app neither listens nor polls', async () => {
    const app = await launchAs(team.mihai);
    await app.setAppState('background');

    await team.postMessage('While away');
    await app.advanceTime(60_000);

    expect(app.notifications.presented).toEqual([]);
  });

  test('the task sets the badge', async () => {
    const app = await launchAs(team.mihai);
    app.quit();
    await team.postMessage('While away');

    await pollInBackground(app.services);

    expect(app.notifications.badgeCount).toBe(1);
  });

  test('an item that the task raised is not raised again on resume', async () => {
    const app = await launchAs(team.mihai);
    await app.setAppState('background');
    await team.postMessage('While away');

    await pollInBackground(app.services);
    await app.setAppState('active');
    await app.waitForRequests();

    expect(listBodies(app)).toEqual(['Radu Stan: While away']);
  });

  test('a task that outlasts the session raises nothing', async () => {
    const app = await launchAs(team.mihai);
    await openTab('Settings');
    await app.setAppState('background');
    await team.postMessage('Private');
    let releaseResponses;
    const release = new Promise((resolve) => (releaseResponses = resolve));
    app.interceptResponses(() => release);

    const polling = pollInBackground(app.services);
    await press('Sign out');
    releaseResponses();
    await Promise.allSettled([polling]);

    expect(app.notifications.presented).toEqual([]);
  });

  describe('a tap that launches the app', () => {
    beforeEach(async () => {
      const app = await launchAs(team.mihai);
      app.quit();
      await team.postMessage('Who has the remote?');
      await pollInBackground(app.services);
      app.notifications.tap(app.notifications.presented[0].id);
      await app.relaunch();
    });

    test('opens the subject', async () => {
      expect(await screen.findByRole('article', { name: /Who has the remote/ })).toBeOnTheScreen();
    });

    test('marks the notification read', async () => {
      await press('Back');
      expect(await findInboxTab(0)).toBeOnTheScreen();
    });
  });
});
