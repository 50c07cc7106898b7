const axios = require('axios');

const { DEV_SERVER_URL } = require('../address');
const { readDevSettings } = require('../scripts/readDevSettings');
const { DEFAULT_PASSWORD } = require('../server/createFactories');

// Both use the 24-hour clock.
const LOCALES = { en: 'en-GB', ro: 'ro-RO' };
// The first request waits for Metro to build the bundle.
const LOAD_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 20_000;

/** The storage items that a completed sign-in leaves in the browser. */
async function createSessionItems(username, proxyPort) {
  const { data } = await axios.post(
    `http://127.0.0.1:${proxyPort}/login`,
    { username, password: DEFAULT_PASSWORD },
    { proxy: false },
  );
  const session = { baseUrl: DEV_SERVER_URL, ...data };
  return [{ name: 'secure:slotline.session', value: JSON.stringify(session) }];
}

/**
 * Opens the browser preview of a running `npm run dev` in a phone-sized page, signed in as the
 * seed user `username` when given. `time` freezes the page's Date; the server's clock stays real.
 */
async function openApp(
  browser,
  {
    username,
    width = 390,
    height = 844,
    colorScheme = 'light',
    language = 'en',
    time,
    settings = readDevSettings(),
  } = {},
) {
  const origin = `http://localhost:${settings.metroPort}`;
  const localStorage = username ? await createSessionItems(username, settings.proxyPort) : [];
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    reducedMotion: 'reduce',
    colorScheme,
    locale: LOCALES[language],
    timezoneId: 'Europe/Bucharest',
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`Page error: ${error.message}`));
  if (time) await page.clock.setFixedTime(time);

  await page.goto(origin, { timeout: LOAD_TIMEOUT_MS });
  await page
    .getByRole(username ? 'tab' : 'textbox')
    .first()
    .waitFor();
  return page;
}

/** Opens the picker field with this label and selects "2027-03-28" or "03:30". */
async function setPickerValue(page, label, value) {
  await page.getByRole('button', { name: label, exact: true }).click();
  await page.getByTestId('date-time-picker').fill(value);
  await page.getByTestId('date-time-picker').press('Enter');
}

/** Saves the page as a PNG once its fonts have loaded and no skeleton or spinner shows. */
async function takeScreenshot(page, path) {
  await page.locator('[role="progressbar"]:visible').first().waitFor({ state: 'hidden' });
  await page.screenshot({ path, animations: 'disabled' });
}

module.exports = { openApp, setPickerValue, takeScreenshot };
