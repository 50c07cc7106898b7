import AsyncStorage from '@react-native-async-storage/async-storage';
import { uuid } from 'expo-modules-core';

import { sharing } from '../../src/services/sharing';
import { createPollingSource } from '../../src/sync/createPollingSource';
import { createFakeBackgroundTask } from '../fakes/createFakeBackgroundTask';
import { createFakeLinks } from '../fakes/createFakeLinks';
import { createFakeNotifications } from '../fakes/createFakeNotifications';
import { createMemoryPhotoCache } from '../fakes/createMemoryPhotoCache';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';

const doNothing = () => {};

const secureStore = {
  getItem: (key) => AsyncStorage.getItem(`secure:${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`secure:${key}`, value),
  removeItem: (key) => AsyncStorage.removeItem(`secure:${key}`),
};

const connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

const getTimeOptions = () =>
  new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions();

const locale = {
  getLanguageCode: () => new Intl.Locale(navigator.language).language,
  uses24HourClock: () => !getTimeOptions().hour12,
  getTimeZone: () => getTimeOptions().timeZone,
};

const photoPicker = {
  pickPhoto: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.addEventListener('change', () => resolve(input.files[0]));
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    }),
};

/** Stand-ins for the device modules that do not work in a browser, also at `window.services`. */
export function createBrowserServices() {
  // A phone's multiline input grows with its text; a textarea does so only with this rule.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content }</style>',
  );

  window.services = {
    backgroundTask: createFakeBackgroundTask(),
    connectivity,
    createNotificationSource: createPollingSource,
    createUuid: uuid.v4,
    DateTimePicker: BrowserDateTimePicker,
    haptics: { notifySuccess: doNothing, notifyError: doNothing },
    links: createFakeLinks(),
    locale,
    notifications: createFakeNotifications(),
    photoCache: createMemoryPhotoCache((_name, bytes) =>
      URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })),
    ),
    photoPicker,
    restartApp: () => location.reload(),
    secureStore,
    sharing: { ...sharing, shareText: sharing.copyText, openSystemSettings: doNothing },
    splashScreen: { hide: doNothing },
    storage: AsyncStorage,
  };
  return window.services;
}
