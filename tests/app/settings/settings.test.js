import { screen, waitFor } from '@testing-library/react-native';

import { TAB_ROLE } from '../../../src/navigation/TabBar';
import { fillField, launchApp, openTab, press, setUpServer, submitSignIn } from '../../support';

const NEW_PASSWORD = 'a longer passphrase';

const server = setUpServer();

async function openSettings(launchOptions) {
  const user = await server.createUser({ displayName: 'Ana Pop' });
  const app = await launchApp({ server, user, ...launchOptions });
  await openTab('Settings');
  return { app, user };
}

async function savePassword(currentPassword) {
  await fillField('Current password', currentPassword);
  await fillField('New password', NEW_PASSWORD);
  await press('Save');
}

test('Settings shows the user and the server', async () => {
  await openSettings();

  expect(await screen.findByText('Ana Pop')).toBeOnTheScreen();
  expect(screen.getByText(new URL(server.url).host)).toBeOnTheScreen();
});

test('the chosen language becomes the language of email', async () => {
  const { user } = await openSettings();

  await press('Română', 'radio');

  await waitFor(async () => expect(await user.api.get('/me')).toMatchObject({ language: 'ro' }));
});

test('a changed password signs in', async () => {
  const { user } = await openSettings();
  await press('Change password');

  await savePassword(user.password);
  await screen.findByText('Password changed');

  const session = await user.api.post('/login', {
    username: user.username,
    password: NEW_PASSWORD,
  });
  expect(session.userId).toBe(user.id);
});

test('a wrong current password is shown at its field', async () => {
  await openSettings();
  await press('Change password');

  await savePassword('not the password');

  expect(await screen.findByText('That is not your current password')).toBeOnTheScreen();
});

test('a one-time password keeps the tabs closed', async () => {
  const user = await server.createUser({ mustChangePassword: true });
  await launchApp({ server, user });

  await screen.findByText('Choose your password');
  expect(screen.queryByRole(TAB_ROLE, { name: 'Settings' })).not.toBeOnTheScreen();
});

test('replacing a one-time password opens the tabs', async () => {
  const user = await server.createUser({ mustChangePassword: true });
  await launchApp({ server, user });

  await savePassword(user.password);

  expect(await screen.findByRole('heading', { name: 'Resources' })).toBeOnTheScreen();
});

test('the one-time password of this sign-in need not be typed again', async () => {
  const user = await server.createUser({ mustChangePassword: true });
  await launchApp({ server });
  await submitSignIn(server.url, user);
  await screen.findByText('Choose your password');

  await fillField('New password', 'a password of my own');
  await press('Save');

  expect(await screen.findByRole('heading', { name: 'Resources' })).toBeOnTheScreen();
});

test('the copied calendar link serves a calendar', async () => {
  const { app, user } = await openSettings();
  await press('Calendar subscription');

  await press('Create link');
  await press('Copy link');

  const [feedUrl] = app.services.sharing.copyText.mock.lastCall;
  expect(await user.api.get(feedUrl)).toContain('BEGIN:VCALENDAR');
});

test('turning the calendar subscription off revokes its link', async () => {
  const { app, user } = await openSettings();
  await press('Calendar subscription');
  await press('Create link');
  await press('Copy link');

  await press('Turn off');
  await press('Turn off subscription');
  await screen.findByText('Subscription turned off');

  const [feedUrl] = app.services.sharing.copyText.mock.lastCall;
  await expect(user.api.get(feedUrl)).rejects.toThrow('404');
});

test('a denied notification permission leads to the system settings', async () => {
  const { app } = await openSettings({ permission: 'denied' });

  await press('Turn on');

  expect(app.services.sharing.openSystemSettings).toHaveBeenCalled();
});
