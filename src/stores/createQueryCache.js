import { ApiError, isAccessLost } from '../api/convertApiError';
import { createQueryEntries, getQueryId } from './createQueryEntries';
import { appendPage, hasNextPage, reloadPages, updatePages } from './queryPages';

const FRESH_DURATION_MS = 10_000;

/**
 * @typedef {object} Query
 * @property {unknown[]} key Starts with a group of `queryGroups`. It must not contain the current
 *   time: the loader reads the clock.
 * @property {(http: object) => Promise<object>} [load]
 * @property {(http: object, cursor?: string) => Promise<object>} [loadPage] Makes it a paged query.
 * @property {number} [minPageCount] How many pages the first load takes.
 * @property {(http: object, data: object) => Promise<object>} [loadChanges] Brings loaded data up
 *   to date, in place of an automatic reload.
 * @property {boolean} [isPersistent] False keeps the result out of the device's storage.
 */

function reloadData(query, http, data) {
  return query.loadPage ? reloadPages(query, http, data) : query.load(http);
}

function revalidateData(query, http, data) {
  return data && query.loadChanges ? query.loadChanges(http, data) : reloadData(query, http, data);
}

/**
 * The query results of one account. An entry has at most one request in flight.
 * `createHttp(signal)` returns the HTTP client of one request.
 */
export function createQueryCache({ persistence, createHttp }) {
  const { patchEntry, evictUnusedEntries, ...entries } = createQueryEntries(persistence);
  const { store, getEntry } = entries;
  // By query id: `{load, completion, abortController, updates, isInvalidated}`.
  const requests = new Map();

  const listIds = (groups) =>
    Object.keys(store.getState()).filter((id) => groups.includes(getEntry(id).key[0]));

  /** Resolves with the entry's changes. Without `load`, it only appends the requested page. */
  async function performRequest(id, query, { load, abortController, updates }) {
    const http = createHttp(abortController.signal);
    const loadedChanges = load && { updatedAt: Date.now(), isStale: false };
    try {
      let data = load ? await load(query, http, getEntry(id).data) : getEntry(id).data;
      if (getEntry(id).isNextPageRequested && hasNextPage(data)) {
        data = await appendPage(query, http, data);
      }
      // The response can predate the updates that were made while it was in flight.
      data = updates.reduce((updatedData, update) => update(updatedData), data);
      return { ...loadedChanges, data, error: null, isNextPageRequested: false };
    } catch (error) {
      if (!(error instanceof ApiError)) console.error(error);
      return isAccessLost(error) ? { error, data: undefined } : { error };
    }
  }

  function startRequest(query, load) {
    const id = getQueryId(query.key);
    const runningRequest = requests.get(id);
    if (runningRequest) {
      // A request for the next page does not reload the others.
      if (load && !runningRequest.load) runningRequest.isInvalidated = true;
      return runningRequest.completion;
    }

    const request = { load, abortController: new AbortController(), updates: [] };
    requests.set(id, request);
    patchEntry(id, { isFetching: true, isPersistent: query.isPersistent ?? true });
    request.completion = performRequest(id, query, request).then((changes) => {
      if (request.abortController.signal.aborted) return;
      requests.delete(id);
      const followUp = request.isInvalidated && {
        isStale: true,
        revision: getEntry(id).revision + 1,
      };
      patchEntry(id, { ...changes, ...followUp, isFetching: false });
      evictUnusedEntries();
    });
    return request.completion;
  }

  /** A request in flight completes and one more follows, so invalidations cannot starve a query. */
  function invalidateEntry(id) {
    if (requests.has(id)) {
      requests.get(id).isInvalidated = true;
      return;
    }
    const { error, revision } = getEntry(id);
    // A past outage is not shown again while the entry reloads.
    const keptError = error?.isOfflineCause ? null : error;
    patchEntry(id, { error: keptError, isStale: true, isFetching: false, revision: revision + 1 });
  }

  function abortRequests() {
    requests.forEach(({ abortController }) => abortController.abort());
    requests.clear();
  }

  /**
   * Replaces the data of every loaded query in `group` with `update(data, key)`. `update` must be
   * idempotent, because it is also applied to the response of a request in flight.
   */
  function updateGroup(group, update) {
    for (const id of listIds([group])) {
      const { key, data } = getEntry(id);
      requests.get(id)?.updates.push((loadedData) => update(loadedData, key));
      const updatedData = data && update(data, key);
      if (updatedData !== data) patchEntry(id, { data: updatedData });
    }
  }

  return {
    ...entries,
    updateGroup,
    abortRequests,
    removeSavedData: () => persistence.removeRecords(Object.keys(store.getState())),

    getData: (key) => getEntry(getQueryId(key)).data,

    setData(key, data) {
      const id = getQueryId(key);
      requests.get(id)?.updates.push(() => data);
      patchEntry(id, { data, error: null, updatedAt: Date.now(), isStale: false });
    },

    /** Loads the query with all of its pages, or joins the request in flight. Never rejects. */
    fetchQuery: (query) => startRequest(query, reloadData),

    async fetchQueryIfStale(query) {
      const { isStale, updatedAt } = getEntry(getQueryId(query.key));
      if (isStale || Date.now() - updatedAt > FRESH_DURATION_MS) {
        await startRequest(query, revalidateData);
      }
    },

    /** While the entry has an error or a request in flight, the page comes with that reload. */
    async fetchNextPage(query) {
      const id = getQueryId(query.key);
      const { data, error, isNextPageRequested } = getEntry(id);
      if (!data || !hasNextPage(data) || isNextPageRequested) return;
      patchEntry(id, { isNextPageRequested: true });
      if (!error) await startRequest(query, null);
    },

    /** Replaces the rows of each page of the paged queries in `group` with `update(items, key)`. */
    updateItems(group, update) {
      updateGroup(group, (data, key) => updatePages(data, (items) => update(items, key)));
    },

    /** Marks queries as stale: those on screen reload now, the others when they are next shown. */
    invalidateGroups(...groups) {
      listIds(groups).forEach(invalidateEntry);
    },

    /** `invalidateGroups` for the queries of `group` for which `isAffected({key, data})` is true. */
    invalidateMatching(group, isAffected) {
      listIds([group])
        .filter((id) => isAffected(getEntry(id)))
        .forEach(invalidateEntry);
    },

    invalidateQuery(key) {
      const id = getQueryId(key);
      if (id in store.getState()) invalidateEntry(id);
    },

    /** For a resume or a new network, on which a request in flight may never be answered. */
    invalidateAll() {
      abortRequests();
      Object.keys(store.getState()).forEach(invalidateEntry);
    },
  };
}
