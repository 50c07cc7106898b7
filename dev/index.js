import { registerRootComponent } from 'expo';
import { Platform, TurboModuleRegistry } from 'react-native';

import { App } from '../src/App';
import { createDeviceServices } from '../src/services';
import { defineBackgroundTask } from '../src/services/backgroundTask';
import { pollInBackground } from '../src/sync/pollInBackground';
import { DEV_SERVER_URL } from './address';
import { createBrowserServices } from './browser/createBrowserServices';
import { createDevTransport } from './createDevTransport';
import { createScriptedSource } from './fakes/createScriptedSource';

const PREFERENCES_KEY = 'slotline.preferences';
const DEFAULT_PREFERENCES = JSON.stringify({
  state: { lastServerUrl: DEV_SERVER_URL },
  version: 1,
});

/** Prefills the sign-in screen with the dev address until the app saves its own preferences. */
function prefillServerUrl(storage) {
  return {
    ...storage,
    getItem: async (key) =>
      (await storage.getItem(key)) ?? (key === PREFERENCES_KEY ? DEFAULT_PREFERENCES : null),
  };
}

const isBrowser = Platform.OS === 'web';
// The proxy runs on the machine that served this bundle.
const { hostname } = isBrowser
  ? location
  : new URL(TurboModuleRegistry.getEnforcing('SourceCode').getConstants().scriptURL);
const platformServices = isBrowser ? createBrowserServices() : createDeviceServices();
const services = {
  ...platformServices,
  storage: prefillServerUrl(platformServices.storage),
  transport: createDevTransport(`${hostname}:${process.env.EXPO_PUBLIC_PROXY_PORT}`),
};

// Replaces polling: call notificationSource.emit([...]) in the JavaScript console.
if (process.env.EXPO_PUBLIC_NOTIFICATION_SOURCE === 'scripted') {
  globalThis.notificationSource = createScriptedSource();
  services.createNotificationSource = () => globalThis.notificationSource;
}

if (!isBrowser) defineBackgroundTask(() => pollInBackground(services));
registerRootComponent(() => <App services={services} />);
