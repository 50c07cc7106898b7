const { createHash, randomUUID } = require('node:crypto');

const { USERS } = require('../../seed/organisation');

async function openLink(page, server, purpose) {
  const token = randomUUID();
  await server.query(
    `INSERT INTO password_links (user_id, purpose, token_hash, created_at, expires_at)
     SELECT id, $1, $2, now(), '2100-01-01Z' FROM users WHERE username = $3`,
    [purpose, createHash('sha256').update(token).digest('hex'), USERS.dana.username],
  );
  await page.goto(`../password/${token}`);
}

async function choosePassword(page, server, password) {
  await openLink(page, server, 'reset');
  await page.locator('[name=password]').fill(password);
  await page.locator('[name=repeated_password]').fill(password);
  await page.locator('.button-primary').click();
}

module.exports = [
  { name: 'public-home', path: '../' },
  { name: 'public-resource', path: '../r/1' },
  { name: 'public-not-found', path: '../r/boardroom' },
  { name: 'public-forgot', path: '../password/forgot' },
  { name: 'public-invalid-link', path: '../password/used' },
  { name: 'public-invitation', path: '../', run: (...args) => openLink(...args, 'invitation') },
  {
    name: 'public-reset-refused',
    path: '../',
    async run(page, server) {
      await choosePassword(page, server, 'too long '.repeat(20));
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'public-password-saved',
    path: '../',
    async run(page, server) {
      await choosePassword(page, server, 'a new passphrase');
      await page.locator('.sign-in-details').waitFor();
    },
  },
];
