import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const RuntimeContext = createContext(null);

/** @returns {ReturnType<typeof import('../sync/createRuntime').createRuntime>} */
export function useRuntime() {
  return useContext(RuntimeContext);
}

export function useServices() {
  return useRuntime().services;
}

/** One stored preference and its setter, in the manner of `useState`. */
export function usePreference(name) {
  const { preferencesStore } = useRuntime();
  const value = useStore(preferencesStore, (preferences) => preferences[name]);
  return [value, (newValue) => preferencesStore.setState({ [name]: newValue })];
}
