const { USERS } = require('../../seed/organisation');

let createdUserCount = 0;

async function openPerson(page, { username }, action = '') {
  await page.goto(`people?search=${username}`);
  const link = await page.locator('.person a').evaluate((anchor) => anchor.href);
  await page.goto(action ? `${link}/${action}` : link);
}

function createNewcomer(server, displayName, hasEmail = true) {
  const username = `${displayName.toLowerCase().replace(' ', '.')}${++createdUserCount}`;
  const email = hasEmail ? `${username}@example.org` : null;
  return server.factories.createUser({ username, displayName, email, mustChangePassword: true });
}

async function chooseAccess(page, server, method) {
  await openPerson(page, await createNewcomer(server, 'Sorina Dinu'), 'access');
  await page.locator(`[value=${method}]`).check();
  await page.locator('main .button-primary').click();
  await page.locator('.secret').first().waitFor();
}

/** A scene that opens the page of `user`, or its subpage `action`. */
function createPersonScene(name, user, action) {
  return { name, path: 'people', run: (page) => openPerson(page, user, action) };
}

module.exports = [
  { name: 'people', path: 'people' },
  { name: 'people-empty', path: 'people', organisation: 'empty' },
  { name: 'people-no-match', path: 'people?search=nobody' },
  { name: 'people-new', path: 'people/new' },
  {
    name: 'people-new-refused',
    path: 'people/new',
    async run(page) {
      await page.locator('[name=display_name]').fill('Ana Popescu');
      await page.locator('[name=username]').fill(USERS.ana.username);
      await page.locator('main .button-primary').click();
      await page.getByRole('alert').waitFor();
    },
  },
  createPersonScene('people-member', USERS.ana),
  createPersonScene('people-administrator', USERS.mihai),
  createPersonScene('people-reset', USERS.ana, 'access'),
  createPersonScene('people-sign-out', USERS.ana, 'sign-out'),
  createPersonScene('people-deactivate-member', USERS.ana, 'deactivate'),
  createPersonScene('people-deactivate-administrator', USERS.mihai, 'deactivate'),
  createPersonScene('people-deactivate-last-operator', USERS.elena, 'deactivate'),
  {
    name: 'people-deactivated',
    path: 'people',
    async run(page, server) {
      await openPerson(page, await createNewcomer(server, 'Paul Neagu'), 'deactivate');
      await page.locator('main .button-destructive').click();
      await page.getByRole('status').waitFor();
    },
  },
  {
    name: 'people-invite',
    path: 'people/invite',
    async run(page, server) {
      await createNewcomer(server, 'Irina Vasile');
      await createNewcomer(server, 'Tudor Enache', false);
      await page.reload();
    },
  },
  { name: 'people-invite-empty', path: 'people/invite', organisation: 'empty' },
  { name: 'people-link', path: 'people', run: (...args) => chooseAccess(...args, 'link') },
  {
    name: 'people-invited',
    path: 'people',
    async run(page, server) {
      await chooseAccess(page, server, 'link');
      await page.locator('main .button-primary').click();
      await page.locator('.profile').waitFor();
    },
  },
  { name: 'people-password', path: 'people', run: (...args) => chooseAccess(...args, 'password') },
];
