import { createStore } from 'zustand';

const FRESH_DURATION_MS = 10_000;

/**
 * `revision` increments on each invalidation. A response is kept only if the revision did not
 * change during its request, so a slow read cannot overwrite the result of a later write.
 */
export const EMPTY_ENTRY = {
  data: undefined,
  error: null,
  updatedAt: null,
  isFetching: false,
  isStale: true,
  isPersistent: true,
  revision: 0,
};

/** A query key is an array whose first element names its group: `['messages', resourceId]`. */
export function getQueryId(key) {
  return JSON.stringify(key);
}

export function isInGroup(id, group) {
  return JSON.parse(id)[0] === group;
}

/** Whether a query's `error` means that the user may no longer see its data, or a copy of it. */
export function isAccessLost(error) {
  return error?.status === 403 || error?.status === 404;
}

/** The query results of one account, in a zustand store that maps query ids to entries. */
export function createQueryCache(persistence) {
  const store = createStore(() => ({}));
  const getEntry = (id) => store.getState()[id] ?? EMPTY_ENTRY;
  const listIds = (groups) =>
    Object.keys(store.getState()).filter((id) => groups.some((group) => isInGroup(id, group)));

  function patchEntry(id, changes) {
    const entry = { ...getEntry(id), ...changes };
    store.setState({ [id]: entry });
    if ('data' in changes && entry.isPersistent) {
      const saving = entry.data
        ? persistence.saveRecord(id, entry)
        : persistence.removeRecords([id]);
      // A storage failure costs only the offline copy; the data stays in memory.
      saving.catch(() => {});
    }
  }

  function invalidateEntry(id) {
    const { error, revision } = getEntry(id);
    // A past outage is not shown again while the entry reloads.
    const keptError = error?.isOfflineCause ? null : error;
    patchEntry(id, { error: keptError, isStale: true, isFetching: false, revision: revision + 1 });
  }

  /** Stores the result of `load(previousData)`, or its error. Does nothing while one is running. */
  async function fetchQuery(id, load, { isPersistent = true } = {}) {
    const { data, isFetching, revision } = getEntry(id);
    if (isFetching) return;
    patchEntry(id, { isFetching: true, isPersistent });

    const outcome = await load(data).then(
      (result) => ({ data: result, error: null, updatedAt: Date.now(), isStale: false }),
      (error) => (isAccessLost(error) ? { error, data: undefined } : { error }),
    );
    if (getEntry(id).revision === revision) patchEntry(id, { ...outcome, isFetching: false });
  }

  /** Replaces the data of every loaded query in `group` with `update(data, key)`. */
  function updateGroup(group, update) {
    for (const id of listIds([group])) {
      const { data } = getEntry(id);
      const updatedData = data && update(data, JSON.parse(id));
      if (updatedData === data) continue;
      patchEntry(id, { data: updatedData });
      // A response that is under way predates this update.
      if (getEntry(id).isFetching) invalidateEntry(id);
    }
  }

  return {
    store,
    getEntry,
    fetchQuery,
    updateGroup,

    async restore() {
      const records = await persistence.loadRecords();
      const entries = records.map(({ id, data, updatedAt }) => [
        id,
        { ...EMPTY_ENTRY, data, updatedAt },
      ]);
      store.setState(Object.fromEntries(entries));
    },

    async fetchQueryIfStale(id, load, options) {
      const { isStale, updatedAt } = getEntry(id);
      if (isStale || Date.now() - updatedAt > FRESH_DURATION_MS) {
        await fetchQuery(id, load, options);
      }
    },

    /** Replaces the rows of each page of the paged queries in `group` with `update(items, key)`. */
    updateItems(group, update) {
      updateGroup(group, ({ pages }, key) => ({
        pages: pages.map((page) => ({ ...page, items: update(page.items, key) })),
      }));
    },

    /** Marks queries as stale: those on screen reload now, the others when they are next shown. */
    invalidateGroups(...groups) {
      listIds(groups).forEach(invalidateEntry);
    },

    invalidateQuery(key) {
      const id = getQueryId(key);
      if (id in store.getState()) invalidateEntry(id);
    },

    invalidateAll() {
      Object.keys(store.getState()).forEach(invalidateEntry);
    },
  };
}
