const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { DEV_SERVER_URL } = require('../../dev/address');
const { runExpo } = require('../../dev/scripts/runExpo');

const MAX_BYTECODE_BYTES = 5_500_000;
// The Hermes compiler ships for x86-64 only on Linux.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

let outputDirectory;

beforeAll(async () => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'slotline-export-'));
  const bytecodeOptions = canCompileBytecode ? [] : ['--no-bytecode'];
  await runExpo(['export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeOptions]);
}, 900_000);

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  let bundlePath;
  let projectSources;

  beforeAll(() => {
    const metadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json')));
    bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
    const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`));
    projectSources = sources.filter((source) => !source.includes('node_modules/'));
  });

  test('contains the app', () => {
    expect(projectSources).toContain('/src/App.jsx');
  });

  test('contains no module from dev/ or tests/', () => {
    expect(projectSources.filter((source) => /^\/(dev|tests)\/|\.test\./.test(source))).toEqual([]);
  });

  test('does not contain the dev address', () => {
    expect(fs.readFileSync(bundlePath).includes(DEV_SERVER_URL)).toBe(false);
  });

  (canCompileBytecode ? test : test.skip)('has less than 5.5 MB of Hermes bytecode', () => {
    const { size } = fs.statSync(bundlePath);
    process.stdout.write(`Hermes bytecode for ${platform}: ${(size / 1e6).toFixed(2)} MB\n`);

    expect(size).toBeLessThan(MAX_BYTECODE_BYTES);
  });
});
