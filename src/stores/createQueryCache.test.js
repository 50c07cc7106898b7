import { createMemoryStorage } from '../../tests/support/createMemoryStorage';
import { createTestCache } from '../../tests/support/createTestCache';
import { ApiError } from '../api/convertApiError';
import { MAX_RECORD_COUNT, MAX_SAVED_PAGE_COUNT } from './createCachePersistence';
import { getQueryId, MAX_UNUSED_ENTRY_COUNT } from './createQueryEntries';

const KEY = ['resources'];

let cache;
beforeEach(() => {
  cache = createTestCache();
});

const getEntry = () => cache.getEntry(getQueryId(KEY));
const countEntries = () => Object.keys(cache.store.getState()).length;
const createQuery = (data) => ({ key: KEY, load: jest.fn(async () => data) });
const failWith = (error) => cache.fetchQuery({ key: KEY, load: () => Promise.reject(error) });

/** Starts a request. `complete(data)` answers it, and `signal` is its abort signal. */
function startRequest() {
  const request = {};
  const completion = cache.fetchQuery({
    key: KEY,
    load: ({ signal }) =>
      new Promise((resolve) => {
        request.signal = signal;
        request.complete = (data) => {
          resolve(data);
          return completion;
        };
      }),
  });
  return request;
}

describe('a request in flight', () => {
  test('is joined by the fetches that follow invalidations', () => {
    const query = createQuery({});
    startRequest();

    for (let count = 0; count < 5; count += 1) {
      cache.invalidateGroups('resources');
      cache.fetchQueryIfStale(query);
    }

    expect(query.load).not.toHaveBeenCalled();
  });

  test('delivers its data despite an invalidation, and leaves the entry stale', async () => {
    const request = startRequest();
    cache.invalidateGroups('resources');

    await request.complete({ name: 'loaded' });

    expect(getEntry()).toMatchObject({ data: { name: 'loaded' }, isStale: true, revision: 1 });
  });

  test('does not undo a local update', async () => {
    cache.setData(KEY, { name: 'old' });
    const request = startRequest();
    cache.updateGroup('resources', (data) => ({ ...data, name: 'new' }));

    await request.complete({ name: 'old' });

    expect(getEntry().data).toEqual({ name: 'new' });
  });

  test('is aborted by invalidateAll', () => {
    const request = startRequest();

    cache.invalidateAll();

    expect(request.signal.aborted).toBe(true);
  });

  test('cannot overwrite a later response once it is aborted', async () => {
    const request = startRequest();
    cache.invalidateAll();
    await cache.fetchQuery(createQuery({ name: 'new' }));

    await request.complete({ name: 'old' });

    expect(getEntry().data).toEqual({ name: 'new' });
  });
});

describe('loaded data', () => {
  beforeEach(() => cache.fetchQuery(createQuery({ name: 'saved' })));

  test('is not requested again while it is fresh', async () => {
    await cache.fetchQueryIfStale(createQuery({ name: 'second' }));
    expect(getEntry().data).toEqual({ name: 'saved' });
  });

  test('stays after a failed request', async () => {
    await failWith(new ApiError('internal_error', { status: 500 }));
    expect(getEntry().data).toEqual({ name: 'saved' });
  });

  test('is removed after a 404', async () => {
    await failWith(new ApiError('not_found', { status: 404 }));
    expect(getEntry().data).toBeUndefined();
  });
});

test('a storage failure leaves the data in memory', async () => {
  const setItem = () => Promise.reject(new Error('disk is full'));
  cache = createTestCache({ storage: { ...createMemoryStorage(), setItem } });

  await cache.fetchQuery(createQuery({ name: 'loaded' }));

  expect(getEntry().data).toEqual({ name: 'loaded' });
});

describe('a paged query', () => {
  let query;
  beforeEach(async () => {
    const loadPage = async (_, cursor = 1) => ({ items: [{ id: cursor }], nextCursor: cursor + 1 });
    query = { key: KEY, loadPage: jest.fn(loadPage) };
    await cache.fetchQuery(query);
    await cache.fetchNextPage(query);
    await cache.fetchNextPage(query);
    query.loadPage.mockClear();
  });

  test('keeps its pages when another observer reloads it', async () => {
    await cache.fetchQuery({ ...query });
    expect(getEntry().data.pages).toHaveLength(3);
  });

  test('loads the next page with one request', async () => {
    await cache.fetchNextPage(query);
    expect(query.loadPage).toHaveBeenCalledTimes(1);
  });

  test('gets a page that was requested during a reload', async () => {
    const reload = cache.fetchQuery(query);
    cache.invalidateGroups('resources');
    cache.fetchNextPage(query);

    await reload;

    expect(getEntry().data.pages).toHaveLength(4);
  });

  test('with loadChanges reloads no page after an invalidation', async () => {
    cache.invalidateGroups('resources');

    await cache.fetchQueryIfStale({ ...query, loadChanges: async (_, data) => data });

    expect(query.loadPage).not.toHaveBeenCalled();
  });

  test('keeps only its saved pages when its last observer leaves', async () => {
    const releaseEntry = cache.retainEntry(getQueryId(KEY));
    await cache.fetchNextPage(query);

    releaseEntry();

    expect(getEntry().data.pages).toHaveLength(MAX_SAVED_PAGE_COUNT);
  });
});

describe('eviction', () => {
  async function loadQueries(queryCount, options) {
    for (let index = 0; index < queryCount; index += 1) {
      await cache.fetchQuery({ key: ['search', index], load: async () => ({}), ...options });
    }
  }

  test('removes unobserved results that are not saved', async () => {
    await loadQueries(200, { isPersistent: false });
    expect(countEntries()).toBe(MAX_UNUSED_ENTRY_COUNT);
  });

  test('removes unobserved results that the device no longer saves', async () => {
    await loadQueries(MAX_RECORD_COUNT + 100);
    expect(countEntries()).toBe(MAX_RECORD_COUNT + MAX_UNUSED_ENTRY_COUNT);
  });

  test('keeps an observed result', async () => {
    cache.retainEntry(getQueryId(KEY));
    await cache.fetchQuery({ ...createQuery({ name: 'shown' }), isPersistent: false });

    await loadQueries(200, { isPersistent: false });

    expect(getEntry().data).toEqual({ name: 'shown' });
  });
});
