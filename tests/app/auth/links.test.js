import { act, screen } from '@testing-library/react-native';

import { createTeam, fillField, launchApp, press, setUpServer } from '../../support';

const OTHER_URL = 'https://other.example.test';

const server = setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

function openLink(app, path, parameters) {
  const url = `slotline://${path}?${new URLSearchParams({ server: server.url, ...parameters })}`;
  return act(async () => app.services.links.open(url));
}

const openResourceLink = (app, parameters) =>
  openLink(app, `resources/${team.resource.id}`, parameters);
const findResourceScreen = () => screen.findByRole('button', { name: 'Messages' });

describe('while signed out', () => {
  test('a link fills in the address and the username, and sends nothing', async () => {
    const app = await launchApp({ server });

    await openLink(app, 'sign-in', { username: 'ana.pop' });
    await app.waitForRequests();

    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(server.url);
    expect(screen.getByLabelText('Username')).toHaveDisplayValue('ana.pop');
    expect(app.requests).toEqual([]);
  });

  test("a resource's link opens it after the sign-in", async () => {
    const app = await launchApp({ server });
    await openResourceLink(app);

    await fillField('Username', team.ana.username);
    await fillField('Password', team.ana.password);
    await press('Sign in');

    expect(await findResourceScreen()).toBeOnTheScreen();
  });

  describe('a link to another server', () => {
    beforeEach(async () => {
      const app = await launchApp({ server });
      await fillField('Server address', server.url);
      await press('Test connection');
      await screen.findByText(/^Connected/);
      await fillField('Password', 'typed for the first server');
      await openLink(app, 'sign-in', { server: OTHER_URL });
    });

    test('changes nothing when it is declined', async () => {
      await press('Keep my server');
      expect(screen.getByLabelText('Server address')).toHaveDisplayValue(server.url);
    });

    test('replaces the address and clears the password when it is accepted', async () => {
      await press('Use this server');
      expect(screen.getByLabelText('Server address')).toHaveDisplayValue(OTHER_URL);
      expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
    });
  });
});

describe('while signed in', () => {
  let app;
  beforeEach(async () => {
    app = await launchApp({ server, user: team.ana });
  });

  test("a resource's link that launches the app opens it", async () => {
    app.quit();
    await openResourceLink(app);

    await app.relaunch();

    expect(await findResourceScreen()).toBeOnTheScreen();
  });

  test('a link to another server keeps the session when it is declined', async () => {
    await openResourceLink(app, { server: OTHER_URL });

    await press('Stay signed in');

    expect(screen.getByRole('heading', { name: 'Resources' })).toBeOnTheScreen();
  });

  test('a link to another server sends nothing there when it is accepted', async () => {
    await openResourceLink(app, { server: OTHER_URL });

    await press('Sign out and continue');
    await app.waitForRequests();

    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(OTHER_URL);
    expect(app.requests.filter(({ url }) => url.includes('other.example.test'))).toEqual([]);
  });

  test("another user's link asks before it signs out", async () => {
    await openLink(app, 'sign-in', { username: team.radu.username });

    expect(await screen.findByText('Sign in as someone else?')).toBeOnTheScreen();
  });
});

test("the link on the server's label page opens the resource", async () => {
  const html = await team.ana.api.get(`/r/${team.resource.id}`);
  const [url] = html.match(/slotline:[^"]+/);
  const app = await launchApp({ server, user: team.ana });

  await act(async () => app.services.links.open(url));

  expect(await findResourceScreen()).toBeOnTheScreen();
});
