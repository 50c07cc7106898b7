// `npm run benchmark:app`: times each main screen from the tap to its first frame with content.
process.env.TZ = 'Europe/Bucharest';

const dayjs = require('dayjs');

const { launchChromium } = require('../browser/launchChromium');
const { openApp } = require('../browser/openApp');
const { startPreview } = require('../screenshots/startPreview');

const ROUND_COUNT = 7;
const IDLE_DELAY_MS = 700;

const selectTab = (name) => `[role=tab][aria-label^=${name}]`;

/** Each screen's control and content, as CSS selectors, in the order of the visits. */
const SCREENS = {
  Reservations: [selectTab('Reservations'), '[aria-label$=", Approved"]'],
  Approvals: [selectTab('Approvals'), '[aria-label=Approve]'],
  Inbox: [selectTab('Inbox'), '[aria-label*="new request"]'],
  Settings: [selectTab('Settings'), '[aria-label="Sign out"]'],
  Resources: [selectTab('Resources'), '[aria-label=Boardroom]'],
  'One resource': ['[aria-label=Boardroom]', '[aria-label^="Tomorrow, Free"]'],
};

/** Grows the seed to 200 resources, each with a daily reservation for 40 days. */
async function addLargeDataset(query) {
  await query(`
    INSERT INTO resources (name, type, max_booking_minutes)
    SELECT 'Room ' || number, 'Room', 120 FROM generate_series(1, 193) AS number`);
  await query(`
    INSERT INTO reservations (resource_id, user_id, start_at, end_at, status)
    SELECT id, 1, day + interval '6 hours', day + interval '7 hours', 'pending'
    FROM resources,
      generate_series(current_date + 1, current_date + 40, interval '1 day') AS day`);
}

/** Runs in the page. Resolves with the milliseconds until the frame with content is painted. */
async function measureTap([controlSelector, contentSelector]) {
  const findVisible = (selector) =>
    [...document.querySelectorAll(selector)].find(
      (element) => element.offsetParent && !element.closest('[aria-hidden=true]'),
    );
  const startTime = performance.now();
  findVisible(controlSelector).click();
  do {
    if (performance.now() - startTime > 10_000) throw new Error(`No ${contentSelector} appeared.`);
    await new Promise(requestAnimationFrame);
  } while (!findVisible(contentSelector));
  await new Promise(setTimeout);
  return performance.now() - startTime;
}

async function visitScreens(page) {
  const durations = {};
  for (const [name, selectors] of Object.entries(SCREENS)) {
    await page.waitForTimeout(IDLE_DELAY_MS);
    durations[name] = await page.evaluate(measureTap, selectors);
  }
  return durations;
}

/** The median for each screen, on its first visit after a launch, with no response arriving. */
async function measureScreens(browser, settings) {
  const page = await openApp(browser, { username: 'mihai.ionescu', settings });
  // The first round fills the cache.
  await visitScreens(page);
  await page.waitForTimeout(IDLE_DELAY_MS);
  await page.route(
    ({ port }) => port === String(settings.proxyPort),
    () => {},
  );

  const rounds = [];
  while (rounds.length < ROUND_COUNT) {
    await page.reload();
    await page.getByRole('tab').first().waitFor();
    rounds.push(await visitScreens(page));
  }
  await page.close();

  const getMedian = (name) =>
    rounds.map((round) => round[name]).sort((a, b) => a - b)[Math.floor(ROUND_COUNT / 2)];
  return Object.fromEntries(
    Object.keys(SCREENS).map((name) => [name, Math.round(getMedian(name))]),
  );
}

async function main() {
  const { settings, query, stop } = await startPreview(dayjs());
  const browser = await launchChromium();
  try {
    const seed = await measureScreens(browser, settings);
    await addLargeDataset(query);
    const large = await measureScreens(browser, settings);
    console.table({ 'Seed (ms)': seed, '200 resources, 8,000 reservations (ms)': large });
  } finally {
    await browser.close();
    await stop();
  }
}

main();
