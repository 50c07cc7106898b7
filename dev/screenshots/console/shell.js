// Locks a table, then cancels the first statement that waits for it, as a timeout would.
const CANCEL_NEXT_READ = `DO $$ BEGIN
  LOCK activity;
  LOOP
    PERFORM pg_sleep(0.05);
    PERFORM pg_cancel_backend(pid) FROM pg_locks
      WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid));
    EXIT WHEN FOUND;
  END LOOP;
END $$`;

module.exports = [
  { name: 'sign-in', path: 'sign-in' },
  {
    name: 'sign-in-refused',
    path: 'sign-in',
    async run(page) {
      await page.locator('[name=username]').fill('elena.toma');
      await page.locator('[name=password]').fill('not her password');
      await page.locator('.button-primary').click();
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'own-password', path: 'password' },
  {
    name: 'menu',
    path: 'activity',
    async run(page) {
      const menuButton = page.locator('.menu-button');
      if (await menuButton.isVisible()) await menuButton.click();
    },
  },
  { name: 'error-not-found', path: 'reservations/404404' },
  {
    name: 'error-unavailable',
    path: 'activity',
    async run(page, { query }) {
      const outage = query(CANCEL_NEXT_READ);
      while ((await page.reload()).ok());
      await outage;
    },
  },
  {
    name: 'error-internal',
    path: 'activity',
    async run(page, { query }) {
      await query('ALTER TABLE activity RENAME TO renamed_activity');
      await page.reload();
      await query('ALTER TABLE renamed_activity RENAME TO activity');
    },
  },
  {
    name: 'error-session-ended',
    path: 'settings',
    async run(page) {
      const cookies = await page.context().cookies();
      await page.context().clearCookies({ name: 'slotline_console' });
      await page.locator('main .button-primary').click();
      await page.locator('.card-page').waitFor();
      await page.context().addCookies(cookies);
    },
  },
  {
    name: 'error-expired-form',
    path: 'groups/new',
    async run(page) {
      await page.locator('[name=name]').fill('Marketing');
      await page.locator('main [name=_token]').evaluate((input) => {
        input.value = 'expired';
        input.form.submit();
      });
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'error-invalid-link', path: 'reservations?firstDay=tomorrow' },
];
