module.exports = [
  { name: 'schedule', path: 'schedule' },
  { name: 'schedule-crowded', path: 'schedule?day=2027-01-13' },
  {
    name: 'schedule-week',
    path: 'schedule?search=studio',
    async run(page) {
      await page.locator('.lane-name a').click();
      await page.waitForURL(/schedule\/\d+/);
    },
  },
  { name: 'schedule-no-match', path: 'schedule?search=helicopter' },
  { name: 'schedule-empty', path: 'schedule', organisation: 'empty' },
];
