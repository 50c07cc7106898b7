import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The location by which the user last filtered resources. `locationKey: null` means all. */
export function createLocationStore(accountStorage) {
  return createStore(
    persist(() => ({ locationKey: null }), {
      name: 'location',
      version: 1,
      storage: createJSONStorage(() => accountStorage),
    }),
  );
}
