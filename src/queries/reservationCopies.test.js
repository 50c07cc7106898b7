import { createQueryCache, getQueryId } from '../stores/createQueryCache';
import { applyReservation, findCachedReservation } from './reservationCopies';

const PENDING = { id: 1, version: 1, status: 'pending' };
const APPROVED = { id: 1, version: 2, status: 'approved' };

const createPages = (...items) => ({ pages: [{ items, nextCursor: null }] });

async function createCache(...results) {
  const cache = createQueryCache({ saveRecord: async () => {} });
  for (const [key, data] of results) await cache.fetchQuery(getQueryId(key), async () => data);
  return cache;
}

const getEntry = (cache, key) => cache.store.getState()[getQueryId(key)];

describe('applyReservation', () => {
  test.each([
    ['a list', ['reservations'], createPages(PENDING), createPages(APPROVED)],
    ['a series', ['series', 1], { items: [PENDING] }, { items: [APPROVED] }],
    ['the detail', ['reservation', 1], { ...PENDING, history: [] }, { ...APPROVED, history: [] }],
  ])('updates the copy in %s', async (_, key, data, expectedData) => {
    const cache = await createCache([key, data]);
    applyReservation(cache, APPROVED);
    expect(getEntry(cache, key).data).toEqual(expectedData);
  });

  test('removes a reviewed row from the approval queue', async () => {
    const otherRow = { ...PENDING, id: 2 };
    const cache = await createCache([['approvals'], createPages(PENDING, otherRow)]);
    applyReservation(cache, APPROVED);
    expect(getEntry(cache, ['approvals']).data).toEqual(createPages(otherRow));
  });

  test('marks the availability as stale', async () => {
    const cache = await createCache([['availability'], { items: [] }]);
    applyReservation(cache, APPROVED);
    expect(getEntry(cache, ['availability']).isStale).toBe(true);
  });
});

describe('findCachedReservation', () => {
  test('returns the copy with the highest version', async () => {
    const cache = await createCache(
      [['approvals'], createPages(PENDING)],
      [['series', 1], { items: [APPROVED] }],
      [['reservations'], createPages(PENDING)],
    );
    expect(findCachedReservation(cache.store.getState(), 1)).toBe(APPROVED);
  });

  test('ignores a message with the same id', async () => {
    const cache = await createCache([['messages', 1], createPages({ id: 1 })]);
    expect(findCachedReservation(cache.store.getState(), 1)).toBeUndefined();
  });
});
