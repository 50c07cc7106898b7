const STUDIO = 'Recording studio';
const VAN = 'Ford Transit Custom delivery van';

/** Follows the list to a resource, and then the link whose address ends with each of `suffixes`. */
async function openResource(page, name, ...suffixes) {
  await page.getByRole('link', { name, exact: true }).click();
  for (const suffix of suffixes) await page.locator(`main a[href$="${suffix}"]`).click();
}

function createScene(name, resourceName, ...suffixes) {
  return { name, path: 'resources', run: (page) => openResource(page, resourceName, ...suffixes) };
}

async function submitBlackout(page, end) {
  await openResource(page, 'Boardroom', '/blackouts');
  await page.locator('[name=start]').fill('2027-01-12T00:00');
  await page.locator('[name=end]').fill(end);
  await page.locator('[name=reason]').fill('New carpet');
  await page.locator('main .button-primary').click();
}

module.exports = [
  { name: 'resources-list', path: 'resources' },
  { name: 'resources-list-empty', path: 'resources', organisation: 'empty' },
  { name: 'resources-list-no-match', path: 'resources?search=helicopter' },
  { name: 'resources-new', path: 'resources/new' },
  {
    name: 'resources-new-refused',
    path: 'resources/new',
    async run(page) {
      await page.locator('[name=name]').fill('Boardroom');
      await page.locator('[name=type]').fill('room');
      await page.locator('main .button-primary').click();
      await page.getByRole('alert').waitFor();
    },
  },
  createScene('resources-details', 'Boardroom'),
  createScene('resources-details-with-icon', VAN),
  createScene('resources-deactivate', 'Boardroom', '/deactivate'),
  createScene('resources-administrators', 'Boardroom', '/administrators'),
  createScene('resources-rules', 'Laser cutter', '/rules'),
  createScene('resources-opening-hours', STUDIO, '/opening-hours'),
  createScene('resources-opening-hours-always-open', 'Projector', '/opening-hours'),
  {
    name: 'resources-opening-hours-refused',
    path: 'resources',
    async run(page) {
      await openResource(page, STUDIO, '/opening-hours');
      await page.locator('[name=wed]').fill('8 to 6');
      await page.locator('main .button-primary').click();
      await page.getByRole('alert').waitFor();
    },
  },
  createScene('resources-blackouts', 'Projector', '/blackouts'),
  {
    name: 'resources-blackout-removal',
    path: 'resources',
    async run(page) {
      await openResource(page, 'Projector', '/blackouts');
      await page.locator('.list .button').first().click();
    },
  },
  {
    name: 'resources-blackout-refused',
    path: 'resources',
    async run(page) {
      await submitBlackout(page, '2027-01-11T00:00');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'resources-blackout-confirmation',
    path: 'resources',
    async run(page) {
      await submitBlackout(page, '2027-01-16T00:00');
      await page.locator('.button-destructive').waitFor();
    },
  },
  createScene('resources-sharing', 'Phone booth', '/sharing'),
  {
    name: 'resources-feed-link',
    path: 'resources',
    async run(page, server) {
      await server.query('UPDATE resources SET calendar_feed_hash = NULL');
      await openResource(page, 'Boardroom', '/sharing');
      await page.locator('main .button-primary').click();
      await page.locator('.secret').waitFor();
    },
  },
  { name: 'resources-labels', path: 'resources/labels' },
  { name: 'resources-labels-empty', path: 'resources/labels', organisation: 'empty' },
];
