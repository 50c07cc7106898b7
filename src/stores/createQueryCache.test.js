import { createQueryCache, getQueryId } from './createQueryCache';

const ID = getQueryId(['resources']);

let cache;
let persistence;
beforeEach(() => {
  persistence = { saveRecord: jest.fn(async () => {}), removeRecords: jest.fn(async () => {}) };
  cache = createQueryCache(persistence);
});

const getData = () => cache.store.getState()[ID].data;
const storeData = (data) => cache.fetchQuery(ID, async () => data);

/** Starts a request, and returns a function that completes it with `data`. */
function startRequest() {
  let resolveResponse;
  const request = cache.fetchQuery(ID, () => new Promise((resolve) => (resolveResponse = resolve)));
  return (data) => {
    resolveResponse(data);
    return request;
  };
}

test('a response that predates an invalidation is discarded', async () => {
  const completeRequest = startRequest();
  cache.invalidateGroups('resources');
  await storeData({ name: 'new' });

  await completeRequest({ name: 'old' });

  expect(getData()).toEqual({ name: 'new' });
});

test('a response that predates a local update is discarded', async () => {
  await storeData({ name: 'old' });
  const completeRequest = startRequest();
  cache.updateGroup('resources', () => ({ name: 'new' }));

  await completeRequest({ name: 'old' });

  expect(getData()).toEqual({ name: 'new' });
});

test('fresh data is not requested again', async () => {
  await storeData({ name: 'first' });

  await cache.fetchQueryIfStale(ID, async () => ({ name: 'second' }));

  expect(getData()).toEqual({ name: 'first' });
});

test('a failed request keeps the data', async () => {
  await storeData({ name: 'saved' });

  await cache.fetchQuery(ID, () => Promise.reject({ status: 500 }));

  expect(getData()).toEqual({ name: 'saved' });
});

test('a 404 removes the data', async () => {
  await storeData({ name: 'saved' });

  await cache.fetchQuery(ID, () => Promise.reject({ status: 404 }));

  expect(getData()).toBeUndefined();
});

test('a storage failure leaves the data in memory', async () => {
  persistence.saveRecord.mockRejectedValue(new Error('disk is full'));

  await storeData({ name: 'loaded' });

  expect(getData()).toEqual({ name: 'loaded' });
});
