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
    name: 'error-expired-form',
    path: 'password',
    async run(page) {
      await page.locator('[name=_token]').evaluate((input) => {
        input.value = 'expired';
        input.form.submit();
      });
      await page.locator('.empty-state').waitFor();
    },
  },
];
