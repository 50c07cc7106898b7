import { createStore } from 'zustand';

import { createFormatters } from '../i18n/createFormatters';
import { createI18n } from '../i18n/createI18n';
import { createPreferencesStore } from '../stores/createPreferencesStore';
import { createSessionManager } from './createSessionManager';

const runtimesByServices = new WeakMap();

/** The app's state outside React. */
export function createRuntime(services) {
  const preferencesStore = createPreferencesStore(services);
  const sessionManager = createSessionManager(services, preferencesStore);
  const i18n = createI18n(preferencesStore.getState().language);
  preferencesStore.subscribe(({ language }) => {
    if (language !== i18n.language) i18n.changeLanguage(language);
  });

  let restoration = null;
  async function restoreState() {
    await preferencesStore.persist.rehydrate();
    await sessionManager.restoreSession();
  }

  return {
    services,
    preferencesStore,
    sessionManager,
    i18n,
    launchTimeZone: services.locale.getTimeZone(),
    linkStore: createStore(() => ({ link: null })),
    toastStore: createStore(() => ({ toast: null })),
    permissionStore: createStore(() => ({ permission: null })),

    /** The formatters for the current language and clock format. */
    getFormatters() {
      return createFormatters(i18n, services.locale.uses24HourClock());
    },

    /** Reads the stored state, once unless that fails: a locked phone can refuse the keychain. */
    restore() {
      restoration ??= restoreState().catch((error) => {
        restoration = null;
        throw error;
      });
      return restoration;
    },
  };
}

/** The one runtime of this process, which the root component and the background task share. */
export function getRuntime(services) {
  if (!runtimesByServices.has(services)) runtimesByServices.set(services, createRuntime(services));
  return runtimesByServices.get(services);
}
