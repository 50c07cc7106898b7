// `npm run screenshots [PATTERN]`: renders the scenes whose name matches into screenshots/.
process.env.TZ = 'Europe/Bucharest';

const path = require('node:path');
const dayjs = require('dayjs');

const { launchChromium } = require('../browser/launchChromium');
const { openApp, takeScreenshot } = require('../browser/openApp');
const { renderConsoleScenes } = require('../console/renderConsoleScenes');
const { accountScenes } = require('../screenshots/accountScenes');
const { addEdgeCases } = require('../screenshots/addEdgeCases');
const { addReviewCases } = require('../screenshots/addReviewCases');
const { browseScenes } = require('../screenshots/browseScenes');
const { contentScenes } = require('../screenshots/contentScenes');
const { createDriver } = require('../screenshots/createDriver');
const { reviewScenes } = require('../screenshots/reviewScenes');
const { startPreview } = require('../screenshots/startPreview');
const { stateScenes } = require('../screenshots/stateScenes');
const { PROJECT_ROOT } = require('../server/environment');

const NOW = '2027-01-11T09:41:00+02:00';
const DEVICES = {
  'light-en': { width: 390, height: 844, colorScheme: 'light', language: 'en' },
  'dark-ro': { width: 320, height: 640, colorScheme: 'dark', language: 'ro' },
};

async function renderScene({ browser, settings, scene, deviceName }) {
  const device = DEVICES[deviceName];
  const page = await openApp(browser, { ...device, username: scene.username, time: NOW, settings });
  const filePath = path.join(PROJECT_ROOT, 'screenshots', deviceName, `${scene.name}.png`);
  try {
    const app = createDriver(page, device.language);
    await scene.run(app);
    await app.waitForIdle();
    await (scene.isBusy ? page.screenshot({ path: filePath }) : takeScreenshot(page, filePath));
  } catch (error) {
    console.error(`${deviceName}/${scene.name} failed: ${error.message}`);
    process.exitCode = 1;
  } finally {
    await page.close();
  }
}

async function renderAppScenes(browser, pattern) {
  const selectScenes = (scenes) => scenes.filter(({ name }) => pattern.test(name));
  const seedScenes = selectScenes([
    ...accountScenes,
    ...browseScenes,
    ...contentScenes,
    ...stateScenes,
  ]);
  const laterScenes = selectScenes(reviewScenes);
  const sceneCount = seedScenes.length + laterScenes.length;
  if (sceneCount === 0) return 0;
  const { settings, factories, query, resetClock, stop } = await startPreview(dayjs(NOW));

  async function renderScenes(scenes) {
    for (const scene of scenes) {
      await resetClock();
      await Promise.all(
        Object.keys(DEVICES).map((deviceName) =>
          renderScene({ browser, settings, scene, deviceName }),
        ),
      );
    }
  }

  try {
    await addEdgeCases(factories, NOW);
    await renderScenes(seedScenes);
    // Added only now, so that the lists above show the sample organisation alone.
    await resetClock();
    await addReviewCases({ factories, query }, NOW);
    await renderScenes(laterScenes);
  } finally {
    await stop();
  }
  return sceneCount;
}

async function main() {
  const pattern = new RegExp(process.argv[2] ?? '');
  const browser = await launchChromium();
  try {
    const appCount = await renderAppScenes(browser, pattern);
    const consoleCount = await renderConsoleScenes(browser, pattern, NOW);
    console.log(`Rendered ${appCount} app and ${consoleCount} console scenes into screenshots/.`);
  } finally {
    await browser.close();
  }
}

main();
