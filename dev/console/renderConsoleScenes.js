const fs = require('node:fs');
const path = require('node:path');

const { addEdgeCases } = require('../screenshots/addEdgeCases');
const { PROJECT_ROOT } = require('../server/environment');
const { removeTemporaryResources } = require('../server/temporaryResources');
const { openConsole, watchForFaults } = require('./openConsole');
const { startConsole } = require('./startConsole');

const SCENE_DIRECTORY = path.join(__dirname, '../screenshots/console');
const DEVICES = {
  'light-en': { width: 1280, height: 860, colorScheme: 'light', language: 'en' },
  'dark-ro': { width: 1024, height: 768, colorScheme: 'dark', language: 'ro' },
  narrow: { width: 360, height: 740, colorScheme: 'light', language: 'ro' },
};

/**
 * Each file of SCENE_DIRECTORY exports a list of `{name, path, organisation?, run?}`.
 * `run(page, server)` starts on the page at `path`, once for each device.
 */
function listScenes() {
  return fs
    .readdirSync(SCENE_DIRECTORY)
    .flatMap((fileName) => require(path.join(SCENE_DIRECTORY, fileName)))
    .map((scene) => ({ organisation: 'sample', ...scene }));
}

async function renderScene({ context, server, scene, deviceName }) {
  const page = await context.newPage();
  const listFaults = watchForFaults(page);
  const filePath = path.join(PROJECT_ROOT, 'screenshots/console', deviceName, `${scene.name}.png`);
  try {
    await page.goto(scene.path);
    await scene.run?.(page, server);
    await page.waitForLoadState();
    await page.evaluate('scrollTo(0, 0)');
    await page.screenshot({ path: filePath, fullPage: true, animations: 'disabled' });
    const faults = await listFaults();
    if (faults.length > 0) throw new Error(faults.join('\n  '));
  } catch (error) {
    console.error(`console/${deviceName}/${scene.name} failed: ${error.message}`);
    process.exitCode = 1;
  } finally {
    await page.close();
  }
}

async function renderOrganisation({ browser, organisation, scenes, now }) {
  const server = await startConsole(organisation, now);
  try {
    if (organisation === 'sample') await addEdgeCases(server.factories, now);
    for (const [deviceName, device] of Object.entries(DEVICES)) {
      const context = await openConsole(browser, server.url, device);
      for (const scene of scenes) {
        await server.resetClock();
        await renderScene({ context, server, scene, deviceName });
      }
      await context.close();
    }
  } finally {
    await server.stop();
    await removeTemporaryResources();
  }
}

/** Renders the scenes whose "console/NAME" matches `pattern`, and resolves with their count. */
async function renderConsoleScenes(browser, pattern, now) {
  const matchingScenes = listScenes().filter(({ name }) => pattern.test(`console/${name}`));
  for (const organisation of ['sample', 'empty']) {
    const scenes = matchingScenes.filter((scene) => scene.organisation === organisation);
    if (scenes.length > 0) await renderOrganisation({ browser, organisation, scenes, now });
  }
  return matchingScenes.length;
}

module.exports = { renderConsoleScenes };
