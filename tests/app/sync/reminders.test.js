import { screen, waitFor } from '@testing-library/react-native';

import { pollInBackground } from '../../../src/sync/pollInBackground';
import { createTeam, launchApp, openTab, press, setUpServer } from '../../support';

const server = setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const waitForReminders = (app, expected) =>
  waitFor(() => expect(app.notifications.scheduled).toMatchObject(expected));

async function launchWithReminder() {
  await team.createReservation({ status: 'approved', description: 'Demo day' });
  const app = await launchApp({ server, user: team.ana });
  await waitForReminders(app, [{ title: 'Boardroom in 15 minutes' }]);
  return app;
}

test('an approval schedules a reminder for that reservation only', async () => {
  await team.createReservation({ date: '2027-01-13' });
  await team.createReservation({ date: '2027-01-14', user: team.radu, status: 'approved' });
  const app = await launchApp({ server, user: team.ana });

  await team.createReservation({ status: 'approved' });

  await waitForReminders(app, [{ date: new Date('2027-01-12T09:45') }]);
});

test('granting the permission schedules the reminders', async () => {
  await team.createReservation({ status: 'approved' });
  const app = await launchApp({ server, user: team.ana, permission: 'undetermined' });

  await openTab('Inbox');
  await press('Turn on notifications');

  await waitForReminders(app, [{ title: 'Boardroom in 15 minutes' }]);
});

test('a language change rewrites the reminders, also offline', async () => {
  const app = await launchWithReminder();
  await app.setConnected(false);

  await openTab('Settings');
  await press('Română', 'radio');

  await waitForReminders(app, [{ title: 'Boardroom în 15 minute' }]);
});

test('turning reminders off in Settings cancels them', async () => {
  const app = await launchWithReminder();

  await openTab('Settings');
  await press(/^Reminder/);
  await press('Off', 'radio');

  await waitForReminders(app, []);
});

test('a reminder from the background task survives an offline launch', async () => {
  const app = await launchApp({ server, user: team.ana });
  app.quit();
  await team.createReservation({ status: 'approved' });

  await pollInBackground(app.services);
  await app.setConnected(false);
  await app.relaunch();

  expect(app.notifications.scheduled).toMatchObject([{ title: 'Boardroom in 15 minutes' }]);
});

test('tapping a reminder opens its reservation', async () => {
  const app = await launchWithReminder();

  app.notifications.tap(app.notifications.scheduled[0].id);

  expect(await screen.findByText('Demo day')).toBeOnTheScreen();
});

test('signing out cancels the reminders', async () => {
  const app = await launchWithReminder();

  await openTab('Settings');
  await press('Sign out');

  await waitForReminders(app, []);
});
