import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const DRAFTS_NAME = 'drafts';

/**
 * The unsent message of each thread, by resource id: `{text, attempt}`. `attempt` is the
 * `{body, idempotencyKey, afterId}` of a send whose outcome is unknown, so it must last as long as
 * the text.
 */
export function createDraftStore(accountStorage) {
  return createStore(
    persist(() => ({}), {
      name: DRAFTS_NAME,
      version: 1,
      storage: createJSONStorage(() => accountStorage),
      skipHydration: true,
    }),
  );
}

export function updateDraft(draftStore, resourceId, changes) {
  draftStore.setState((drafts) => ({ [resourceId]: { ...drafts[resourceId], ...changes } }));
}
