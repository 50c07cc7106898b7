const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const plist = require('@expo/plist').default;
const { AndroidConfig, XML } = require('expo/config-plugins');

const { runExpo } = require('../../dev/scripts/runExpo');
const { PROJECT_ROOT } = require('../../dev/server/environment');

let projectDirectory;

const getPath = (relativePath) => path.join(projectDirectory, relativePath);
const readPlist = (relativePath) => plist.parse(fs.readFileSync(getPath(relativePath), 'utf8'));
const readXml = (relativePath) => XML.readXMLAsync({ path: getPath(relativePath) });

beforeAll(async () => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'slotline-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(PROJECT_ROOT, name), getPath(name), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), getPath('node_modules'));
  await runExpo(['prebuild', '--no-install'], { cwd: projectDirectory });
}, 180_000);

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe('the generated Android project', () => {
  let manifest;
  let application;

  const getMetaData = (name) =>
    AndroidConfig.Manifest.getMainApplicationMetaDataValue(manifest, name);

  async function readBaseConfig(sourceSet) {
    const xml = await readXml(`android/app/src/${sourceSet}/res/xml/network_security_config.xml`);
    return xml['network-security-config']['base-config'][0];
  }

  function listPermissions({ isRemoved }) {
    return manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  }

  beforeAll(async () => {
    manifest = await readXml('android/app/src/main/AndroidManifest.xml');
    application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  });

  test('is excluded from backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('uses the network security config', () => {
    expect(application.$['android:networkSecurityConfig']).toBe('@xml/network_security_config');
  });

  test('forbids cleartext in a release build', async () => {
    expect((await readBaseConfig('main')).$.cleartextTrafficPermitted).toBe('false');
  });

  test('permits cleartext in a debug build, for Metro', async () => {
    expect((await readBaseConfig('debug')).$.cleartextTrafficPermitted).toBe('true');
  });

  test('trusts system and user-installed CAs', async () => {
    const { certificates } = (await readBaseConfig('main'))['trust-anchors'][0];

    expect(certificates.map(({ $ }) => $.src)).toEqual(['system', 'user']);
  });

  test('declares only the internet, vibration and exact alarm permissions', () => {
    expect(listPermissions({ isRemoved: false }).sort()).toEqual([
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('opens slotline: links', () => {
    expect(AndroidConfig.Scheme.hasScheme('slotline', manifest)).toBe(true);
  });

  test('turns off WebSocket redirects before React Native loads', () => {
    const sourcePath = getPath('android/app/src/main/java/org/slotline/app/MainApplication.kt');

    expect(fs.readFileSync(sourcePath, 'utf8')).toMatch(
      /setCustomClientBuilder \{ it\.followRedirects\(false\) \}.*loadReactNative\(this\)/s,
    );
  });

  test("gives the system's dialogs the app's accent colour", async () => {
    const { Styles } = AndroidConfig;
    const styles = await readXml('android/app/src/main/res/values/styles.xml');

    expect(Styles.getStylesGroupAsObject(styles, Styles.getAppThemeGroup())).toMatchObject({
      colorAccent: '@color/colorAccent',
    });
  });

  test('removes the storage, overlay, camera and microphone permissions of libraries', () => {
    expect(listPermissions({ isRemoved: true })).toEqual(
      expect.arrayContaining([
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'CAMERA',
        'RECORD_AUDIO',
      ]),
    );
  });

  test('removes the provider that starts Firebase', () => {
    expect(application.provider.map(({ $ }) => $)).toContainEqual(
      expect.objectContaining({
        'android:name': 'com.google.firebase.provider.FirebaseInitProvider',
        'tools:node': 'remove',
      }),
    );
  });

  test.each([
    'firebase_messaging_auto_init_enabled',
    'firebase_analytics_collection_enabled',
    'expo.modules.updates.ENABLED',
  ])('turns off %s', (name) => {
    expect(getMetaData(name)).toBe('false');
  });
});

describe('the generated iOS project', () => {
  const readInfo = () => readPlist('ios/Slotline/Info.plist');

  test('has no App Transport Security exception', () => {
    expect(readInfo().NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('has no push entitlement', () => {
    expect(readPlist('ios/Slotline/Slotline.entitlements')).not.toHaveProperty('aps-environment');
  });

  test('has usage texts for the local network and photos only', () => {
    const usageKeys = Object.keys(readInfo()).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('opens slotline: links', () => {
    expect(readInfo().CFBundleURLTypes[0].CFBundleURLSchemes).toContain('slotline');
  });

  test('may run the background poll', () => {
    expect(readInfo().UIBackgroundModes).toContain('processing');
  });

  test('adopts the scene life cycle', () => {
    expect(readInfo()).toHaveProperty('UIApplicationSceneManifest');
  });

  test('turns off over-the-air updates', () => {
    expect(readPlist('ios/Slotline/Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
  });
});
