async function selectTwoRows(page) {
  await page.locator('tbody input').nth(0).check();
  await page.locator('tbody input').nth(2).check();
}

async function openCancellation(page) {
  await selectTwoRows(page);
  await page.locator('.selection-actions button').click();
  await page.waitForURL(/cancel/);
}

module.exports = [
  { name: 'reservations', path: 'reservations', run: selectTwoRows },
  { name: 'reservations-past', path: 'reservations?period=past&userId=1' },
  { name: 'reservations-no-match', path: 'reservations?search=helicopter' },
  { name: 'reservations-empty', path: 'reservations', organisation: 'empty' },
  {
    name: 'reservation',
    path: 'reservations?status=rejected&period=all',
    async run(page) {
      await page.locator('tbody a').first().click();
      await page.locator('.history').waitFor();
    },
  },
  { name: 'reservations-cancel', path: 'reservations', run: openCancellation },
  {
    name: 'reservations-cancel-refused',
    path: 'reservations',
    async run(page) {
      await openCancellation(page);
      await page.locator('[name=reason]').fill(' ');
      await page.locator('.button-destructive').click();
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'reservations-cancel-nothing', path: 'reservations/cancel' },
];
