import { createStore } from 'zustand';

import { MAX_SAVED_PAGE_COUNT } from './createCachePersistence';

/** How many entries stay in memory that are neither observed nor saved on the device. */
export const MAX_UNUSED_ENTRY_COUNT = 20;

/**
 * `updatedAt` is the time at which the request for `data` began. `revision` increments whenever the
 * entry's observers must request it again.
 */
export const EMPTY_ENTRY = {
  key: null,
  data: undefined,
  error: null,
  updatedAt: null,
  isFetching: false,
  isStale: true,
  isNextPageRequested: false,
  isPersistent: true,
  revision: 0,
};

/** A query key is an array whose first element names its group: `['messages', resourceId]`. */
export function getQueryId(key) {
  return JSON.stringify(key);
}

/** The entries of the query cache by query id: their zustand store, their saving and eviction. */
export function createQueryEntries(persistence) {
  const store = createStore(() => ({}));
  const observerCounts = new Map();
  // A query id appears once for each observer that reloads it when it is invalidated.
  const activeIds = [];
  const getEntry = (id) => store.getState()[id] ?? EMPTY_ENTRY;

  function patchEntry(id, changes) {
    const entry = { ...getEntry(id), ...changes };
    entry.key ??= JSON.parse(id);
    store.setState({ [id]: entry });
    if ('data' in changes && entry.isPersistent) {
      const saving = entry.data
        ? persistence.saveRecord(id, entry)
        : persistence.removeRecords([id]);
      // A storage failure costs only the offline copy; the data stays in memory.
      saving.catch(() => {});
    }
  }

  function evictUnusedEntries() {
    const entries = { ...store.getState() };
    const evictedIds = Object.keys(entries)
      .filter((id) => !observerCounts.has(id) && !entries[id].isFetching)
      .filter((id) => !persistence.hasRecord(id))
      .sort((a, b) => entries[a].updatedAt - entries[b].updatedAt)
      .slice(0, -MAX_UNUSED_ENTRY_COUNT);
    evictedIds.forEach((id) => delete entries[id]);
    if (evictedIds.length > 0) store.setState(entries, true);
  }

  function releaseEntry(id) {
    observerCounts.set(id, observerCounts.get(id) - 1);
    if (observerCounts.get(id) > 0) return;
    observerCounts.delete(id);

    const { data } = getEntry(id);
    if (data?.pages?.length > MAX_SAVED_PAGE_COUNT) {
      patchEntry(id, { data: { pages: data.pages.slice(0, MAX_SAVED_PAGE_COUNT) } });
    }
    evictUnusedEntries();
  }

  return {
    store,
    getEntry,
    patchEntry,
    evictUnusedEntries,

    /** Counts the entry among `listActiveEntries` until the returned function is called. */
    activateEntry(id) {
      activeIds.push(id);
      return () => activeIds.splice(activeIds.indexOf(id), 1);
    },

    /** The loaded entries of `group` for which an invalidation would cost a request now. */
    listActiveEntries: (group) =>
      activeIds.map(getEntry).filter(({ key, data }) => data && key[0] === group),

    /** Keeps the entry and all of its pages in memory until the returned function is called. */
    retainEntry(id) {
      observerCounts.set(id, (observerCounts.get(id) ?? 0) + 1);
      return () => releaseEntry(id);
    },

    async restore() {
      const records = await persistence.loadRecords();
      const entries = records.map(({ id, data, updatedAt }) => [
        id,
        { ...EMPTY_ENTRY, key: JSON.parse(id), data, updatedAt },
      ]);
      store.setState(Object.fromEntries(entries));
    },
  };
}
