const { launchChromium } = require('../../dev/browser/launchChromium');
const { openConsole, watchForFaults } = require('../../dev/console/openConsole');
const { startConsole } = require('../../dev/console/startConsole');

const NOW = '2027-01-11T09:41:00+02:00';
const SECTION_PATHS = [
  '',
  'schedule',
  'reservations',
  'resources',
  'people',
  'groups',
  'import',
  'reports',
  'activity',
  'settings',
];
const PHONE = { width: 360, height: 740, colorScheme: 'dark', language: 'ro' };
const TIMEOUT_MS = 180_000;

let server;
let browser;
let desktop;
let phone;

beforeAll(async () => {
  [server, browser] = await Promise.all([startConsole('sample', NOW), launchChromium()]);
  desktop = await (await openConsole(browser, server.url)).newPage();
  phone = await (await openConsole(browser, server.url, PHONE)).newPage();
}, TIMEOUT_MS);

afterAll(async () => {
  await browser?.close();
  await server?.stop();
});

test.each([
  ['a wide window in light English', () => desktop],
  ['360 pixels in dark Romanian', () => phone],
])(
  'every section is accessible and fits %s',
  async (_, getPage) => {
    const page = getPage();
    const listFaults = watchForFaults(page);
    const faults = [];

    for (const path of SECTION_PATHS) {
      const response = await page.goto(path);
      if (!response.ok()) faults.push(`/${path}: status ${response.status()}`);
      faults.push(...(await listFaults()).map((fault) => `/${path}: ${fault}`));
    }

    expect(faults).toEqual([]);
  },
  TIMEOUT_MS,
);

test('the menu of a narrow window opens and leads to a section', async () => {
  await phone.goto('');

  await phone.getByRole('button', { name: 'Meniu' }).click();
  await phone.getByRole('link', { name: 'Setări' }).click();

  await phone.waitForURL(/settings$/);
  expect(await phone.locator('h1').textContent()).toBe('Setări');
});

test('a refused form focuses the field to correct', async () => {
  await desktop.goto('settings');
  await desktop.getByLabel('Where to download the app').fill('example.org');

  await desktop.getByRole('button', { name: 'Save' }).click();

  await desktop.getByRole('alert').waitFor();
  await desktop.waitForLoadState();
  expect(await desktop.locator(':focus').getAttribute('name')).toBe('app_download_url');
});

describe('while a form waits for its response', () => {
  // Counts the submissions that the console's script allows, and sends none of them.
  const COUNT_SUBMISSIONS = `
    window.submissionCount = 0;
    addEventListener('submit', (event) => {
      if (!event.defaultPrevented) submissionCount += 1;
      event.preventDefault();
    });`;

  beforeEach(async () => {
    await desktop.goto('people/new');
    await desktop.locator('[name=display_name]').fill('Sorina Dinu');
    await desktop.locator('[name=username]').fill('sorina');
    await desktop.evaluate(COUNT_SUBMISSIONS);
    await desktop.locator('main .button-primary').click();
  });

  test('a second click sends nothing', async () => {
    await desktop.locator('main .button-primary').click();

    expect(await desktop.evaluate('submissionCount')).toBe(1);
  });

  test('stopping the navigation allows another attempt', async () => {
    await desktop.evaluate("location.assign('new?stopped'); stop()");

    await desktop.locator('main .button-primary').click();

    expect(await desktop.evaluate('submissionCount')).toBe(2);
  });
});

test('the rows of a search are selected and cancelled by keyboard', async () => {
  await desktop.goto('reservations?search=dacia&status=approved');
  const rowCount = await desktop.locator('tbody tr').count();

  await desktop.getByRole('checkbox', { name: 'Select all on this page' }).press('Space');
  await desktop.getByRole('button', { name: 'Cancel the selected' }).press('Enter');
  await desktop.getByLabel('Reason').fill('In the workshop');
  await desktop.keyboard.press('Enter');

  await desktop.getByRole('status').waitFor();
  expect(rowCount).toBeGreaterThan(0);
  expect(await desktop.locator('tbody tr').count()).toBe(0);
});
