const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'network_security_config';

// The debug source sets override main, and load their JavaScript from Metro over HTTP.
const CLEARTEXT_BY_SOURCE_SET = { main: false, debug: true, debugOptimized: true };

function renderConfig(isCleartextPermitted) {
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${isCleartextPermitted}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;
}

async function writeConfigs(androidDirectory) {
  for (const [sourceSet, isCleartextPermitted] of Object.entries(CLEARTEXT_BY_SOURCE_SET)) {
    const directory = path.join(androidDirectory, 'app/src', sourceSet, 'res/xml');
    await fs.mkdir(directory, { recursive: true });
    await fs.writeFile(
      path.join(directory, `${RESOURCE_NAME}.xml`),
      renderConfig(isCleartextPermitted),
    );
  }
}

/**
 * Forbids cleartext in release builds and trusts user-installed CAs, which Android otherwise
 * ignores and a server with a private CA needs. Certificate validation stays on.
 */
module.exports = function withNetworkSecurityConfig(config) {
  const manifestConfig = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
  return withDangerousMod(manifestConfig, [
    'android',
    async (modConfig) => {
      await writeConfigs(modConfig.modRequest.platformProjectRoot);
      return modConfig;
    },
  ]);
};
