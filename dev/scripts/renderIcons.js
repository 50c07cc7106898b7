// Renders each assets/source/NAME.svg to assets/NAME.png, at the size that the SVG declares.
const fs = require('node:fs');
const path = require('node:path');

const { launchChromium } = require('../browser/launchChromium');

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../assets');
const SOURCE_DIRECTORY = path.join(ASSETS_DIRECTORY, 'source');

async function renderIcons() {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: 1200, height: 1200 } });
  for (const fileName of fs.readdirSync(SOURCE_DIRECTORY)) {
    await page.setContent(fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'));
    await page.locator('svg').screenshot({
      path: path.join(ASSETS_DIRECTORY, `${path.parse(fileName).name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

renderIcons();
