async function submitRefusedForm(page) {
  await page.locator('main .button-primary').click();
  await page.getByRole('alert').waitFor();
}

module.exports = [
  { name: 'settings', path: 'settings' },
  {
    name: 'settings-refused',
    path: 'settings',
    async run(page) {
      await page.locator('[name=app_download_url]').fill('example.org/app');
      await submitRefusedForm(page);
    },
  },
  {
    name: 'settings-stale',
    path: 'settings',
    async run(page, { factories }) {
      await factories.setSetting('min_minutes', 30);
      await page.locator('[name=help_contact]').fill('Reception, extension 100');
      await submitRefusedForm(page);
      await factories.setSetting('min_minutes', 15);
    },
  },
  { name: 'settings-checks', path: 'settings/checks' },
];
