const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

const FIREBASE_INIT_PROVIDER = 'com.google.firebase.provider.FirebaseInitProvider';
const FIREBASE_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

function disableFirebase(manifest) {
  const application = getMainApplicationOrThrow(ensureToolsAvailable(manifest));
  FIREBASE_FLAGS.forEach((flag) => addMetaDataItemToMainApplication(application, flag, 'false'));
  const otherProviders = (application.provider ?? []).filter(
    (provider) => provider.$['android:name'] !== FIREBASE_INIT_PROVIDER,
  );
  application.provider = [
    ...otherProviders,
    {
      $: {
        'android:name': FIREBASE_INIT_PROVIDER,
        'android:authorities': '${applicationId}.firebaseinitprovider',
        'tools:node': 'remove',
      },
    },
  ];
}

/**
 * expo-notifications compiles in Firebase Messaging and requests Apple's push entitlement. The app
 * raises local notifications only, so Firebase must never start and the entitlement is removed.
 * Mods run in reverse order: list this plugin before expo-notifications.
 */
module.exports = function withoutPushServices(config) {
  const androidConfig = withAndroidManifest(config, (modConfig) => {
    disableFirebase(modConfig.modResults);
    return modConfig;
  });
  return withEntitlementsPlist(androidConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
