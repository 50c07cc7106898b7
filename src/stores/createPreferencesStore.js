import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const DEFAULT_REMINDER_MINUTES = 15;

/** The device's preferences, which outlive a session. `reminderMinutes: null` means off. */
export function createPreferencesStore({ storage, locale }) {
  const defaults = {
    language: locale.getLanguageCode() === 'ro' ? 'ro' : 'en',
    lastServerUrl: '',
    reminderMinutes: DEFAULT_REMINDER_MINUTES,
  };
  return createStore(
    persist(() => defaults, {
      name: 'slotline.preferences',
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
