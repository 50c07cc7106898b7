import { screen } from '@testing-library/react-native';

import {
  createErrorResponse,
  fillField,
  launchApp,
  launchOnTab,
  openTab,
  press,
  setUpServer,
} from '../../support';

const NEW_PASSWORD = 'a longer passphrase';

const server = setUpServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

async function openSetting(name) {
  const app = await launchApp({ server, user });
  await openTab('Settings');
  await press(name);
  await app.waitForRequests();
  return app;
}

async function savePassword(newPassword = NEW_PASSWORD) {
  await fillField('Current password', user.password);
  await fillField('New password', newPassword);
  await press('Save');
}

describe('after the response to a password change is lost', () => {
  beforeEach(async () => {
    const app = await openSetting('Change password');
    app.loseNextResponse('POST');
    await savePassword();
    await app.advanceTime(1000);
  });

  test('saving again reports the success', async () => {
    await press('Save');
    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });

  test('saving another password says which one counts', async () => {
    await savePassword('yet another passphrase');
    expect(await screen.findByText(/^Your earlier attempt went through/)).toBeOnTheScreen();
  });
});

describe('with a calendar link', () => {
  beforeEach(() => user.api.post('/me/calendar-feed'));

  test('a password change says that it turned the link off', async () => {
    await openSetting('Change password');
    await savePassword();
    expect(await screen.findByText(/Your calendar link was turned off\.$/)).toBeOnTheScreen();
  });

  test('a change on the server is explained on the calendar screen', async () => {
    await user.api.post('/me/password', {
      currentPassword: user.password,
      newPassword: NEW_PASSWORD,
    });
    await openSetting('Calendar subscription');
    expect(screen.getByText('Your link was turned off')).toBeOnTheScreen();
  });

  test('a replacement whose response is lost says that the old link is dead', async () => {
    const app = await openSetting('Calendar subscription');
    await press('Replace link');
    app.loseNextResponse('POST');

    await press('Replace it');

    expect(await screen.findByText('The new link did not reach this phone')).toBeOnTheScreen();
    expect(screen.queryByText('Keep current link')).not.toBeOnTheScreen();
  });
});

test('Create link keeps a link that was made on another phone', async () => {
  await openSetting('Calendar subscription');
  const { feedPath } = await user.api.post('/me/calendar-feed');

  await press('Create link');

  await screen.findByText('Your link is active');
  expect(await user.api.get(feedPath)).toContain('BEGIN:VCALENDAR');
});

test('a link that another phone has just made shows when the screen opens', async () => {
  await launchOnTab('Settings', { server, user });
  await user.api.post('/me/calendar-feed');

  await press('Calendar subscription');

  expect(await screen.findByText('Your link is active')).toBeOnTheScreen();
});

test('after a lost response, Create link keeps a later link of another phone', async () => {
  const app = await openSetting('Calendar subscription');
  app.loseNextResponse('POST');
  await press('Create link');
  await screen.findByText('The new link did not reach this phone');
  await app.advanceTime(3000);
  const { feedPath } = await user.api.post('/me/calendar-feed');

  await press('Create link');

  await screen.findByText('Your link is active');
  expect(await user.api.get(feedPath)).toContain('BEGIN:VCALENDAR');
});

test('a link that another phone has replaced is no longer offered for copying', async () => {
  const app = await openSetting('Calendar subscription');
  await press('Create link');
  await screen.findByText('Copy link');
  await app.advanceTime(2000);
  await user.api.post('/me/calendar-feed');

  await app.resume();

  expect(await screen.findByText('Your link is active')).toBeOnTheScreen();
});

test('a link can be replaced right after its creation', async () => {
  const app = await openSetting('Calendar subscription');
  await press('Create link');
  await press('Replace link');
  await app.waitForRequests();

  await press('Replace it');

  await app.waitForRequests();
  expect(app.listRequests('POST /me/calendar-feed')).toHaveLength(2);
});

test('a link can be replaced when the profile failed to reload after its creation', async () => {
  const app = await openSetting('Calendar subscription');
  const failure = createErrorResponse({ status: 500, code: 'internal_error' });
  const countCreations = () => app.listRequests('POST /me/calendar-feed').length;
  app.interceptResponses(({ method }) =>
    method === 'GET' && countCreations() === 1 ? failure : undefined,
  );
  await press('Create link');
  await press('Replace link');
  await app.waitForRequests();
  app.interceptResponses(null);

  await press('Replace it');

  await app.waitForRequests();
  expect(countCreations()).toBe(2);
});

test('a directory account has no Change password', async () => {
  await server.query(
    'UPDATE users SET is_directory_user = true, directory_id = gen_random_uuid(), password_hash = NULL',
  );
  await launchApp({ server, user });

  await openTab('Settings');

  await screen.findByText('Organisation account');
  expect(screen.queryByRole('button', { name: 'Change password' })).not.toBeOnTheScreen();
});
