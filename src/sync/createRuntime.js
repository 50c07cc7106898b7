import { createStore } from 'zustand';

import { createFormatters } from '../i18n/createFormatters';
import { createI18n } from '../i18n/createI18n';
import { createPreferencesStore } from '../stores/createPreferencesStore';
import { createSessionManager } from './createSessionManager';

/** The app's state outside React. The root component and the background task each create one. */
export function createRuntime(services) {
  const preferencesStore = createPreferencesStore(services);
  const sessionManager = createSessionManager(services, preferencesStore);
  const i18n = createI18n(preferencesStore.getState().language);
  preferencesStore.subscribe(({ language }) => {
    if (language !== i18n.language) i18n.changeLanguage(language);
  });

  return {
    services,
    preferencesStore,
    sessionManager,
    i18n,
    toastStore: createStore(() => ({ toast: null })),
    permissionStore: createStore(() => ({ permission: null })),

    /** The formatters for the current language and clock format. */
    getFormatters() {
      return createFormatters(i18n, services.locale.uses24HourClock());
    },

    async restore() {
      await preferencesStore.persist.rehydrate();
      await sessionManager.restoreSession();
    },
  };
}
