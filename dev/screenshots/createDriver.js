const fs = require('node:fs');
const path = require('node:path');
const { createInstance } = require('i18next');

const { setPickerValue } = require('../browser/openApp');
const { removeSavedLists } = require('../browser/removeSavedLists');
const { PROJECT_ROOT } = require('../server/environment');

const IDLE_DELAY_MS = 700;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

function createTranslator(language) {
  const directory = path.join(PROJECT_ROOT, 'src/i18n', language);
  const entries = fs
    .readdirSync(directory)
    .filter((name) => name.endsWith('.json'))
    .map((name) => [path.basename(name, '.json'), require(path.join(directory, name))]);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation: Object.fromEntries(entries) } },
  });
  return i18n.t;
}

/** What a scene can do in `page`. Controls are named by translation key, or by their own text. */
function createDriver(page, language) {
  const t = createTranslator(language);
  const findControl = (role, name, exact) =>
    page.getByRole(role, { name, exact }).filter({ visible: true }).first();
  const routeApiPath = (pattern, handler) =>
    page.route(({ pathname }) => pattern === pathname || pattern.test?.(pathname), handler);

  return {
    page,
    /** Waits for responses, layout and scrolling to finish. */
    waitForIdle: () => page.waitForTimeout(IDLE_DELAY_MS),
    t,
    openTab: (name) => findControl('tab', t(`common.tabs.${name}`)).click(),
    pressButton: (key, values) => findControl('button', t(key, values), true).click(),
    selectRadio: (key, values) => findControl('radio', t(key, values), true).click(),
    openItem: (text) => findControl('button', text).click(),
    fillField: (key, text) => findControl('textbox', t(key), true).fill(text),
    setPickerValue: (key, value) => setPickerValue(page, t(key), value),
    goOffline: () => page.context().setOffline(true),
    goOnline: () => page.context().setOffline(false),

    async scrollDown(distance) {
      const { width, height } = page.viewportSize();
      await page.mouse.move(width / 2, height / 2);
      await page.mouse.wheel(0, distance);
    },

    holdResponse: (pathname) => routeApiPath(pathname, () => {}),
    dropConnection: (pathname) => routeApiPath(pathname, (route) => route.abort()),
    respondWith: (pathname, status, json) =>
      routeApiPath(pathname, (route) => route.fulfill({ status, json, headers: CORS_HEADERS })),
    /** Answers with `change(body)` in place of the server's body. */
    changeResponse: (pathname, change) =>
      routeApiPath(pathname, async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: change(await response.json()) });
      }),

    /** Restarts the app with its session and without its cached lists. */
    async restartWithoutCache() {
      await page.addInitScript(removeSavedLists);
      await page.reload();
    },
  };
}

module.exports = { createDriver };
