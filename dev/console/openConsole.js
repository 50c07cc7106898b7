const axe = require('axe-core');

const { USERS } = require('../seed/organisation');
const { DEFAULT_PASSWORD } = require('../server/createFactories');

const LOCALES = { en: 'en-GB', ro: 'ro-RO' };
const ACTION_TIMEOUT_MS = 20_000;

/** Opens a window in which the sample operator is signed in to the console at `url`. */
async function openConsole(browser, url, device = {}) {
  const { width = 1280, height = 860, colorScheme = 'light', language = 'en' } = device;
  const context = await browser.newContext({
    baseURL: url,
    viewport: { width, height },
    reducedMotion: 'reduce',
    colorScheme,
    locale: LOCALES[language],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  await page.goto('sign-in');
  await page.locator('[name=username]').fill(USERS.elena.username);
  await page.locator('[name=password]').fill(DEFAULT_PASSWORD);
  await page.locator('[name=password]').press('Enter');
  await page.waitForURL(url);
  await page.close();
  return context;
}

/**
 * Watches `page`, and returns a function that lists what is wrong with it: script errors,
 * Content-Security-Policy violations, accessibility violations and sideways scrolling.
 */
function watchForFaults(page) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (/Content.Security.Policy/.test(message.text())) errors.push(message.text());
  });

  return async function listFaults() {
    const earlierErrors = errors.splice(0);
    await page.evaluate(axe.source);
    // Without `preload`, axe does not download the stylesheets again.
    const { violations } = await page.evaluate('axe.run({ preload: false })');
    const overflow = await page.evaluate('document.documentElement.scrollWidth - innerWidth');
    return [
      ...earlierErrors,
      ...violations.map(({ help, nodes }) => `${help}: ${nodes[0].html.slice(0, 200)}`),
      ...(overflow > 0 ? [`The page is ${overflow} pixels wider than the window.`] : []),
    ];
  };
}

module.exports = { openConsole, watchForFaults };
