const { launchChromium } = require('../../dev/browser/launchChromium');
const { openConsole, watchForFaults } = require('../../dev/console/openConsole');
const { startConsole } = require('../../dev/console/startConsole');

const NOW = '2027-01-11T09:41:00+02:00';
const PUBLIC_URL = 'https://slotline.test';
const SUB_PATH_URL = `${PUBLIC_URL}/booking/`;
const TIMEOUT_MS = 120_000;

let server;
let browser;
let page;
let listFaults;

/** Opens a phone's page in which the server answers under SUB_PATH_URL, and nothing else does. */
async function openPageBehindProxy() {
  const phonePage = await browser.newPage({
    baseURL: SUB_PATH_URL,
    viewport: { width: 320, height: 640 },
  });
  await phonePage.route('**', async (route) => {
    const url = route.request().url();
    if (!url.startsWith(SUB_PATH_URL)) throw new Error(`The page requested ${url}`);
    const serverUrl = url.replace(SUB_PATH_URL, new URL('/', server.url).href);
    await route.fulfill({ response: await route.fetch({ url: serverUrl }) });
  });
  return phonePage;
}

/** Adds a person in the console, and resolves with the path of their invitation. */
async function invitePerson(username) {
  const consolePage = await (await openConsole(browser, server.url)).newPage();
  await consolePage.goto('people/new');
  await consolePage.getByLabel('Name', { exact: true }).fill('Sorina Dinu');
  await consolePage.getByLabel('Username').fill(username);
  await consolePage.getByRole('button', { name: 'Add', exact: true }).click();
  const url = await consolePage.locator('.secret code').textContent();
  return url.replace(`${PUBLIC_URL}/`, '');
}

beforeAll(async () => {
  [server, browser] = await Promise.all([startConsole('empty', NOW), launchChromium()]);
  page = await openPageBehindProxy();
  listFaults = watchForFaults(page);
}, TIMEOUT_MS);

afterAll(async () => {
  await browser?.close();
  await server?.stop();
});

test.each(['./', 'r/7', 'password/forgot', 'password/used'])(
  '%s is accessible and fits a small phone',
  async (path) => {
    await page.goto(path);

    expect(await listFaults()).toEqual([]);
  },
  TIMEOUT_MS,
);

test(
  'an invitation leads to the app, with the address and the username',
  async () => {
    await page.goto(await invitePerson('sorina+lab'));

    await page.getByLabel('New password').fill('a new passphrase');
    await page.getByLabel('Repeat the password').fill('a new passphrase');
    await page.getByRole('button', { name: 'Save password' }).click();

    expect(await page.getByRole('link', { name: 'Open Slotline' }).getAttribute('href')).toBe(
      'slotline://sign-in?server=https%3A%2F%2Fslotline.test&username=sorina%2Blab',
    );
  },
  TIMEOUT_MS,
);
